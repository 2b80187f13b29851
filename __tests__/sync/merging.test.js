import {readCatalog} from '../../src/db/catalog';
import {patchRows} from '../../src/db/core/write';
import {addDraft, makeDraftCurrent} from '../../src/db/drafts';
import {deleteNotes, setNotesStatus} from '../../src/db/notes';
import {createReader, mergeReaders, readReader} from '../../src/db/readers';
import {addSections, deleteSection, moveSection} from '../../src/db/sections';
import {readConflicts} from '../../src/db/sync/conflicts';
import {recolorTag, renameTag} from '../../src/db/tags';
import {stateOf} from '../../src/rules/note_states';
import {serverWithCalendar} from './calendar';
import {
  addNotes,
  addProject,
  eitherOrder,
  failToSync,
  loseReply,
  openDevice,
  openDevices,
  syncInTurn,
} from './device';
import {notesSeen} from './seen';

const {server, now, passDays} = serverWithCalendar();

// Three devices that hold a project with three chapters and these notes in the last.
async function share(lines = ['Too slow']) {
  const devices = await openDevices(server, 3, {now});
  const [a, b, c] = devices;
  const {projectId} = await addProject(a);
  const chapters = await a.change(tx =>
    addSections(tx, projectId, ['1', '2', '3']),
  );
  await addNotes(
    a,
    projectId,
    lines.map(summary => ({summary, sectionId: chapters[2], tags: ['pacing']})),
  );
  await syncInTurn(a, b, c);
  const ids = (await a.rows('notes')).map(note => note.id);
  return {
    a,
    b,
    c,
    projectId,
    chapters,
    ids,
    id: ids[0],
    account: devices.account,
  };
}

const conflictsOn = device => device.db.read(readConflicts);
const sectionsSeen = async device =>
  (await notesSeen(device)).map(note => note.split(' | ')[3]);
const aMoment = () => passDays(0.001);

describe.each(eitherOrder)('when %s syncs first', (_, sync) => {
  test('flagging all keeps the ticks, comments and deletions of the other', async () => {
    const {a, b, ids} = await share(Array(100).fill('Too slow'));
    await a.change(async tx => {
      await setNotesStatus(tx, ids, 'complete');
      await patchRows(tx, 'notes', ids.slice(0, 30), {comment: 'Cut it'});
      await deleteNotes(tx, ids.slice(90));
    });
    aMoment();
    await b.change(tx => patchRows(tx, 'notes', ids, {flagged: true}));
    await sync(a, b);

    expect(
      await b.all(`SELECT count(*) AS notes, sum(status = 'complete') AS complete,
        sum(flagged) AS flagged, sum(comment <> '') AS comments
        FROM notes WHERE deletedAt IS NULL`),
    ).toEqual([{notes: 90, complete: 90, flagged: 90, comments: 30}]);
    expect(await a.rows('conflicts')).toEqual([]);
  });

  test('a note that was refiled stays there through a later merge', async () => {
    const {a, b, projectId, chapters, id} = await share();
    await b.edit('notes', id, {sectionId: chapters[0]});
    aMoment();
    await a.change(tx =>
      deleteSection(tx, projectId, chapters[2], chapters[1]),
    );
    await sync(a, b);
    expect(await a.rows('notes')).toMatchObject([{sectionId: chapters[0]}]);
  });

  test.each([0, 31])(
    'notes follow a merge that is %i days old, and its Undo',
    async days => {
      const {a, b, projectId, chapters, id} = await share();
      const {undo} = await a.db.change(tx =>
        deleteSection(tx, projectId, chapters[2], chapters[1]),
      );
      if (days > 0) {
        await a.sync();
      }
      passDays(days);
      await server.purge();
      await b.change(tx => setNotesStatus(tx, [id], 'complete'));
      await addNotes(b, projectId, [{summary: 'New', sectionId: chapters[2]}]);
      await b.edit('sections', chapters[2], {name: 'The storm'});
      await sync(a, b);

      expect(await sectionsSeen(a)).toEqual(['2', '2']);
      await undo();
      expect(await sectionsSeen(a)).toEqual(['The storm', 'The storm']);
      expect((await a.rows('notes'))[0].status).toBe('complete');
    },
  );

  test('of two chapters merged into each other, the later merge yields', async () => {
    const {a, b, projectId, chapters} = await share();
    await a.change(tx =>
      deleteSection(tx, projectId, chapters[2], chapters[1]),
    );
    aMoment();
    await b.change(tx =>
      deleteSection(tx, projectId, chapters[1], chapters[2]),
    );
    await sync(a, b);
    expect(await sectionsSeen(a)).toEqual(['2']);
    expect(
      (await a.rows('sections')).filter(row => row.mergedInto),
    ).toHaveLength(1);
  });

  test('a rename and a new color or place both stay', async () => {
    const {a, b, projectId, chapters} = await share();
    await a.change(async tx => {
      await renameTag(tx, {projectId}, 'pacing', 'pace');
      await moveSection(tx, projectId, chapters[2], 0);
    });
    await b.change(tx => recolorTag(tx, {projectId}, 'pacing', '#123456'));
    await b.edit('sections', chapters[2], {name: 'Prologue'});
    await sync(a, b);
    expect(await a.rows('tags')).toMatchObject([
      {name: 'pace', color: '#123456'},
    ]);
    expect(await a.all('SELECT name FROM sections ORDER BY "order"')).toEqual(
      ['Prologue', '1', '2'].map(name => ({name})),
    );
    expect(await conflictsOn(a)).toEqual([]);
  });

  test('the later edit of a field wins, whatever else was edited after', async () => {
    const {a, b} = await share();
    const [{id}] = await a.rows('tags');
    await a.edit('tags', id, {name: 'pace', fix: 'Cut'});
    aMoment();
    await b.edit('tags', id, {name: 'speed', fix: 'Trim'});
    aMoment();
    await a.edit('tags', id, {color: '#123456'});
    await sync(a, b);
    expect(await a.rows('tags')).toMatchObject([{name: 'speed', fix: 'Trim'}]);
    expect((await conflictsOn(b)).map(one => one.text).sort()).toEqual([
      'Cut',
      'pace',
    ]);
  });

  test('a status, its time and its being declined go together', async () => {
    const {a, b, id} = await share();
    await a.change(tx => setNotesStatus(tx, [id], 'declined'));
    aMoment();
    await b.change(tx => setNotesStatus(tx, [id], 'complete'));
    const [{completedAt}] = await b.rows('notes');
    await sync(a, b);
    const [note] = await a.rows('notes');
    expect([stateOf(note), note.completedAt]).toEqual([
      'complete',
      completedAt,
    ]);
  });

  test.each([0, 31])(
    'text typed into a reader who was merged %i days ago shows on their home',
    async days => {
      const {a, b} = await share();
      const add = name => a.change(tx => createReader(tx, {name}));
      const [id, homeId] = [await add('Reader A'), await add('Reader B')];
      await syncInTurn(a, b);
      await a.change(tx => mergeReaders(tx, id, homeId));
      await a.sync();
      passDays(days);
      await server.purge();
      await b.edit('readers', id, {info: 'Reads on Sundays'});
      await sync(a, b);
      passDays(31);
      await server.purge();
      await a.sync();
      expect(
        await a.db.read(tx => readReader(tx, {readerId: homeId})),
      ).toMatchObject({info: 'Reads on Sundays'});
    },
  );

  test('a feedback remembers the Word comments that either device took', async () => {
    const {a, b} = await share();
    const {id} = (await a.rows('sessions')).at(-1);
    await a.edit('sessions', id, {importedComments: 'x x'});
    await syncInTurn(a, b);
    await a.edit('sessions', id, {importedComments: 'x x y z'});
    await b.edit('sessions', id, {importedComments: 'x x x z'});
    await sync(a, b);
    const {importedComments} = (await a.rows('sessions')).at(-1);
    expect(importedComments.split(' ').sort().join('')).toBe('xxxyz');
  });

  test('a slip that was undone overrides nothing', async () => {
    const {a, b, id} = await share();
    await a.edit('notes', id, {priority: 'high', comment: 'Cut it'});
    aMoment();
    const {undo} = await b.db.change(tx =>
      patchRows(tx, 'notes', [id], {priority: 'low', comment: 'Oops'}),
    );
    await undo();
    await sync(a, b);
    expect(await b.rows('notes')).toMatchObject([
      {priority: 'high', comment: 'Cut it'},
    ]);
    expect(await conflictsOn(b)).toEqual([]);
  });

  test('renaming a draft does not make it current', async () => {
    const {a, b, c, projectId} = await share();
    const drafts = [];
    for (const label of ['One', 'Two', 'Three']) {
      drafts.push(await a.change(tx => addDraft(tx, projectId, label)));
    }
    await syncInTurn(a, b, c);
    await c.change(tx => makeDraftCurrent(tx, projectId, drafts[1]));
    aMoment();
    await a.change(tx => makeDraftCurrent(tx, projectId, drafts[2]));
    aMoment();
    await b.edit('drafts', drafts[1], {label: 'Second'});
    await c.sync();
    await sync(a, b);
    expect(
      await a.db.read(async tx => (await readCatalog(tx, {projectId})).draft),
    ).toMatchObject([
      {isCurrent: false},
      {isCurrent: false, name: 'Second'},
      {isCurrent: true},
    ]);
  });
});

describe('after a lost reply', () => {
  test('a value that is changed back stays so', async () => {
    const {a, b, id} = await share();
    await a.edit('notes', id, {flagged: true});
    await failToSync(a, loseReply);
    await a.edit('notes', id, {flagged: false});
    await syncInTurn(a, b);
    expect(await b.rows('notes')).toMatchObject([{flagged: false}]);
  });

  test('what another device did in answer stays too', async () => {
    const {a, b, id} = await share();
    await a.edit('notes', id, {flagged: true, comment: 'Cut it'});
    await failToSync(a, loseReply);
    await b.sync();
    await b.edit('notes', id, {flagged: false, comment: 'Keep it'});
    await syncInTurn(b, a);
    expect(await a.rows('notes')).toMatchObject([
      {flagged: false, comment: 'Keep it'},
    ]);
    expect(await a.rows('conflicts')).toEqual([]);
  });
});

test('an edit that lands between a pull and its push is merged too', async () => {
  const {a, b, id} = await share();
  await a.edit('notes', id, {flagged: true});
  await b.edit('notes', id, {priority: 'high'});
  a.network = async (request, deliver) => {
    if (request.url === '/sync/push') {
      await b.sync();
    }
    return deliver(request);
  };
  await syncInTurn(a, b);
  expect(await b.rows('notes')).toMatchObject([
    {flagged: true, priority: 'high'},
  ]);
});

test('a merge holds although its section was deleted elsewhere and purged', async () => {
  const {a, b, c, projectId, chapters} = await share();
  await a.change(tx => deleteSection(tx, projectId, chapters[2], chapters[1]));
  await b.change(tx => deleteSection(tx, projectId, chapters[2]));
  await addNotes(c, projectId, [{summary: 'New', sectionId: chapters[2]}]);
  await b.sync();
  passDays(31);
  await server.purge();
  await syncInTurn(a, c, b);
  expect(await sectionsSeen(b)).toEqual(['2', '2']);
});

test('an edit with the clock five years ahead does not outlast later ones', async () => {
  const {a, b, id, account} = await share();
  const wrong = await openDevice(server, account, {
    now: () => now() + 5 * 365 * 86_400_000,
  });
  await wrong.sync();
  await wrong.edit('notes', id, {summary: 'From the future'});
  await syncInTurn(wrong, a, b);
  expect(JSON.stringify(await wrong.dump())).not.toContain(
    `"${new Date().getUTCFullYear() + 5}-`,
  );

  aMoment();
  await a.edit('notes', id, {summary: 'Older'});
  await a.edit('notes', id, {summary: 'Older still'});
  aMoment();
  await b.edit('notes', id, {summary: 'Newer'});
  await syncInTurn(b, a);
  expect(await a.rows('notes')).toMatchObject([{summary: 'Newer'}]);
});
