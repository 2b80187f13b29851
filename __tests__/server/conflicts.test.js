import {v5} from 'uuid';
import {TABLES} from '../../src/rules/tables.js';
import {DATABASES, backendFor} from '../support/server_cluster.js';
import {
  at,
  deleted,
  edited,
  newItem,
  pulledRows,
  stubbed,
} from '../support/server_rows.js';

const note = newItem('notes');
const comment = edited(note, 1, {comment: 'Start at the storm'});
const tick = edited(note, 2, {status: 'complete', completedAt: at(2)});

describe.each(DATABASES)('overwritten text on %s', database => {
  const backend = backendFor(database);

  async function pushInTurn(...items) {
    const account = await backend.registerPremium();
    for (const item of items) {
      await account.push(item);
    }
    return account;
  }
  const keptAfter = async (...items) =>
    pulledRows(await pushInTurn(...items), 'conflicts');

  test.each([
    ['the comment', [comment, tick]],
    ['the tick', [tick, comment, comment]],
  ])('is kept once when %s comes first', async (_, edits) => {
    const account = await pushInTurn(note, ...edits);
    expect(await pulledRows(account, 'notes')).toEqual([tick.payload]);
    const kept = await pulledRows(account, 'conflicts');
    expect(kept).toEqual([
      {
        id: v5(`notes|comment|${at(1)}|Start at the storm`, note.rowId),
        updatedAt: expect.any(String),
        deletedAt: null,
        projectId: note.payload.projectId,
        tableName: 'notes',
        rowId: note.rowId,
        field: 'comment',
        text: 'Start at the storm',
      },
    ]);
    expect(TABLES.conflicts.safeParse(kept[0]).success).toBe(true);
  });

  test('is kept when the row was deleted unseen', async () => {
    expect(await keptAfter(note, comment, deleted(note, 2))).toMatchObject([
      {field: 'comment'},
    ]);
  });

  test.each([
    ['the edit was seen', [comment, edited(comment, 2, {comment: 'Other'})]],
    ['the deletion was made in sight of it', [comment, deleted(comment, 2)]],
    [
      'both typed the same',
      [comment, edited(note, 2, {comment: 'Start at the storm'})],
    ],
    ['the loser is deleted', [deleted(comment, 1), tick]],
    ['the text is blank', [edited(note, 1, {comment: ' '}), tick]],
    [
      'a deletion is sent again after a restore',
      [{...deleted(note, 1), base: null}],
    ],
    ['a purged row is sent again after a restore', [stubbed(note, 1)]],
    ['the push has no base', [comment, {...tick, base: undefined}]],
  ])('is not kept when %s', async (_, edits) => {
    expect(await keptAfter(note, ...edits)).toEqual([]);
  });

  test('stays dismissed when the losing push is repeated', async () => {
    const account = await pushInTurn(note, tick, comment);
    const [payload] = await pulledRows(account, 'conflicts');
    const dismissal = edited({table: 'conflicts', payload}, 3, {
      updatedAt: new Date(backend.now() + 1000).toISOString(),
      deletedAt: at(3),
    });
    await account.push(dismissal);
    await account.push(comment);
    expect(await pulledRows(account, 'conflicts')).toEqual([dismissal.payload]);
  });

  test("belongs to a project itself, and to none for a reader's id of any version", async () => {
    const project = newItem('projects');
    const reader = newItem('readers', {
      id: '12345678-1234-f234-1234-123456789012',
    });
    const kept = await keptAfter(
      edited(project, 1, {title: 'Other'}),
      edited(project, 2),
      edited(reader, 1, {phone: '555'}),
      edited(reader, 2),
    );
    expect(kept).toMatchObject([
      {projectId: project.rowId, text: 'Other'},
      {projectId: null, text: '555'},
    ]);
  });
});
