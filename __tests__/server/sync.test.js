import times from 'lodash/times';
import {API_VERSION, TABLES} from '../../src/rules/tables.js';
import {DAY} from '../../server/time.js';
import {DATABASES, backendFor, refusal} from '../support/server_cluster.js';
import {
  deleted,
  edited,
  newItem,
  pulledRows,
  resultsOf,
  stubbed,
} from '../support/server_rows.js';

describe.each(DATABASES)('sync on %s', database => {
  const backend = backendFor(database);
  let account;
  beforeEach(async () => {
    account = await backend.registerPremium();
  });

  test('starts empty', async () => {
    expect((await account.pull()).body).toEqual({
      epoch: expect.any(String),
      rows: [],
      next: '1970-01-01T00:00:00.000Z',
      hasMore: false,
    });
  });

  test('returns a row of every table as it was pushed', async () => {
    const items = Object.keys(TABLES).map(table => newItem(table));
    const entries = items.map(({table, payload}) => ({
      table,
      row: table === 'files' ? {...payload, remotePath: null} : payload,
    }));
    expect((await account.push(...items)).body.results).toEqual(
      entries.map(({row}) => ({status: 200, result: 'applied', row})),
    );
    expect((await account.pullAll()).rows).toEqual(entries);
  });

  test("delivers a row dated 2001, even after the server's clock went back", async () => {
    await account.push(newItem('notes'));
    const {next} = await account.pullAll();
    backend.advance(-DAY);
    const old = newItem('notes', {updatedAt: '2001-01-01T00:00:00.000Z'});
    await account.push(old);
    expect((await account.pull({since: next})).body.rows).toEqual([
      {table: 'notes', row: old.payload},
    ]);
  });

  test('takes a repeated push as stale, and keeps the stored row on a tie', async () => {
    const note = newItem('notes');
    expect(resultsOf(await account.push(note))).toEqual(['applied']);
    const {next} = await account.pullAll();
    expect(resultsOf(await account.push(note))).toEqual(['stale']);
    expect((await account.pull({since: next})).body).toMatchObject({
      rows: [],
      next,
    });
    expect(
      (await account.push(edited(note, 0, {flagged: true}))).body.results,
    ).toEqual([{status: 200, result: 'stale', row: note.payload}]);
  });

  test('takes several versions of a row within one push', async () => {
    const note = newItem('notes');
    const last = edited(note, 2, {flagged: true});
    expect(resultsOf(await account.push(note, last, edited(note, 1)))).toEqual([
      'applied',
      'applied',
      'stale',
    ]);
    expect(await pulledRows(account, 'notes')).toEqual([last.payload]);
  });

  test('takes a push with a cursor only if that is the latest', async () => {
    const pushAfter = ({next, mark}, ...items) =>
      account.call('POST', '/sync/push', {json: {items, since: next, mark}});
    const start = await account.pullAll();
    const {body: first} = await pushAfter(start, newItem('notes'));
    expect(await account.pullAll()).toMatchObject({
      next: first.next,
      mark: first.mark,
    });

    for (const cursor of [start, {...first, mark: 'another'}]) {
      expect(refusal(await pushAfter(cursor, newItem('notes')))).toBe(
        '409 behind',
      );
    }
    expect(resultsOf(await pushAfter(first, newItem('notes')))).toEqual([
      'applied',
    ]);
    expect(await pulledRows(account, 'notes')).toHaveLength(2);
  });

  test('lowers a stamp that is over a day ahead, whenever it was stored', async () => {
    const inDays = days => new Date(backend.now() + days * DAY).toISOString();
    const [near, far] = [0.9, 2000].map(days =>
      newItem('notes', {updatedAt: inDays(days)}),
    );
    const {results} = (await account.push(near, far)).body;
    expect(results[0].row).toEqual(near.payload);
    expect(results[1].row.updatedAt <= inDays(0)).toBe(true);

    // As release 0.1.0 stored it.
    await backend.db
      .updateTable('synced_rows')
      .set({body: JSON.stringify(far.payload)})
      .where('id', '=', far.rowId)
      .execute();
    const edit = edited(far, 0, {updatedAt: inDays(0.01), flagged: true});
    expect((await account.push(edit)).body.results).toMatchObject([
      {result: 'applied', row: edit.payload},
    ]);
  });

  test('refuses a small push whose reply would be huge, and takes its parts', async () => {
    const long = newItem('sessions', {sourceText: '😀'.repeat(200_000)});
    const stale = times(499, () => edited(long, -1, {sourceText: ''}));
    expect(refusal(await account.push(long, ...stale))).toBe('413 too_large');
    await account.push(long);
    expect(refusal(await account.push(...stale))).toBe('413 too_large');
    expect(resultsOf(await account.push(...stale.slice(0, 2)))).toEqual([
      'stale',
      'stale',
    ]);
  });

  test('misses no row with four pushers and a paging puller', async () => {
    const pushed = [];
    let isPushing = true;
    const pushers = Promise.all(
      times(4, async () => {
        for (let round = 0; round < 20; round++) {
          const items = times(5, () => newItem('notes'));
          pushed.push(...items.map(item => item.rowId));
          await account.push(...items);
        }
      }),
    ).then(() => (isPushing = false));
    const pulled = [];
    let page = {next: '1970-01-01T00:00:00.000Z'};
    let wasPushing;
    do {
      wasPushing = isPushing;
      page = (await account.pull({since: page.next, limit: 37})).body;
      pulled.push(...page.rows.map(({row}) => row.id));
    } while (wasPushing || page.hasMore);
    await pushers;
    expect(pulled.sort()).toEqual(pushed.sort());
  });

  test('pages by 500 rows, and ends a page early at about 4 MiB', async () => {
    await account.push(...times(500, () => newItem('tags')));
    expect((await account.pull()).body.hasMore).toBe(false);
    for (let round = 0; round < 2; round++) {
      await account.push(
        ...times(15, () =>
          newItem('sessions', {sourceText: 'a'.repeat(200_000)}),
        ),
      );
    }
    const first = (await account.pull()).body;
    const second = (await account.pull({since: first.next})).body;
    const third = (await account.pull({since: second.next})).body;
    expect(
      [first, second, third].map(page => [page.rows.length, page.hasMore]),
    ).toEqual([
      [500, true],
      [21, true],
      [9, false],
    ]);
  });

  test('refuses one long summary alone, and counts emoji as one each', async () => {
    const {body} = await account.push(
      newItem('notes'),
      newItem('notes', {summary: 'a'.repeat(281)}),
      newItem('notes', {summary: '😀'.repeat(280)}),
    );
    expect(body.results.map(result => result.status)).toEqual([200, 422, 200]);
    expect(body.results[1]).toEqual({
      status: 422,
      result: 'rejected',
      error: {
        code: 'invalid_field',
        message: 'summary is too long',
        field: 'summary',
      },
    });
  });

  const note = newItem('notes');
  test.each([
    ['invalid_item', undefined, null],
    ['invalid_item', undefined, {...note, payload: []}],
    ['invalid_item', undefined, {...note, rowId: newItem('notes').rowId}],
    ['invalid_item', undefined, {...note, op: 'delete'}],
    ['invalid_item', undefined, {...deleted(note, 1), op: 'upsert'}],
    ['unknown_table', undefined, {...note, table: 'users'}],
    ['unknown_table', undefined, {...note, table: 'constructor'}],
    ['unknown_field', 'mood', newItem('notes', {mood: 'calm'})],
    ['invalid_field', 'comment', newItem('notes', {comment: undefined})],
    ['invalid_field', 'comment', newItem('notes', {comment: 'a\u0000'})],
    ['invalid_field', 'comment', newItem('notes', {comment: '\ud83d'})],
    [
      'invalid_field',
      'sourceText',
      newItem('sessions', {sourceText: `a${' '.repeat(3e6)}`}),
    ],
    [
      'invalid_field',
      'history',
      newItem('notes', {history: {times: {summary: 'soon'}, replaced: []}}),
    ],
    ['invalid_field', 'alsoIn', newItem('notes', {alsoIn: ['Chapter 9']})],
    ['invalid_field', 'completedAt', newItem('notes', {status: 'complete'})],
    [
      'invalid_field',
      'updatedAt',
      newItem('notes', {updatedAt: '2026-01-01T00:00:00Z'}),
    ],
    ['invalid_field', 'id', newItem('notes', {id: '../secret'})],
    ['invalid_field', 'id', newItem('noteTags', {id: note.rowId})],
  ])('refuses an item with %s (%s), case %#', async (code, field, item) => {
    const [result] = (await account.push(item)).body.results;
    expect([
      refusal({status: result.status, body: {error: result.error}}),
      result.error.field,
    ]).toEqual([`422 ${code}`, field]);
    expect((await account.pullAll()).rows).toEqual([]);
  });

  test("ignores the device's own fields and remotePath", async () => {
    const file = newItem('files');
    const extra = {
      ownerId: 'a',
      localPath: 'b',
      uploadState: 'c',
      remotePath: 'd',
    };
    await account.push(edited(file, 0, extra));
    expect(await pulledRows(account, 'files')).toEqual([
      {...file.payload, remotePath: null},
    ]);
  });

  test('has no foreign keys and no unique names', async () => {
    const project = newItem('projects');
    const inProject = (table, fields) =>
      newItem(table, {projectId: project.rowId, ...fields});
    const reply = await account.push(
      inProject('notes'),
      project,
      inProject('tags', {name: 'Pacing'}),
      inProject('tags', {name: 'pacing'}),
      inProject('drafts'),
      inProject('drafts'),
    );
    expect(resultsOf(reply)).toEqual(times(6, () => 'applied'));
  });

  test('stores a stub as a stub, and lets a later row beat it', async () => {
    const stub = stubbed(note, 1);
    await account.push(note, stub);
    expect(await pulledRows(account, 'notes')).toEqual([stub.payload]);
    await account.push(edited(note, 2));
    expect(await pulledRows(account, 'notes')).toEqual([
      edited(note, 2).payload,
    ]);
  });

  test('keeps apart two owners, and two tables, that use one id', async () => {
    const other = await backend.registerPremium();
    const tag = newItem('tags', {id: note.rowId});
    const theirs = edited(note, -1, {
      summary: 'Theirs',
      ownerId: account.user.id,
    });
    await account.push(note, tag);
    expect(resultsOf(await other.push(theirs))).toEqual(['applied']);
    expect((await account.pullAll()).rows.map(({row}) => row)).toEqual([
      note.payload,
      tag.payload,
    ]);
    expect((await other.pullAll()).rows).toMatchObject([
      {row: {summary: 'Theirs'}},
    ]);
  });

  test('refuses an older app whole, and serves a client that names no version', async () => {
    const replies = [
      await account.push(newItem('notes'), {...note, base: null}),
      await account.pull({version: API_VERSION - 1}),
    ];
    expect(replies.map(refusal)).toEqual(['426 older_app', '426 older_app']);
    expect((await account.pull()).body.rows).toEqual([]);
  });

  test('keeps the optional fields that a push leaves out', async () => {
    const optional = {praise: true, alsoIn: [note.rowId]};
    await account.push(edited(note, 0, optional), edited(note, 1));
    expect(await pulledRows(account, 'notes')).toMatchObject([optional]);
  });

  test('refuses a malformed push or pull whole', async () => {
    const replies = await Promise.all([
      account.push(),
      account.push(...times(501, () => note)),
      account.call('POST', '/sync/push', {json: [note]}),
      ...[{limit: 0}, {limit: 2001}, {limit: 'ten'}, {since: '2026-01-01'}].map(
        account.pull,
      ),
    ]);
    expect(new Set(replies.map(refusal))).toEqual(new Set(['400 bad_request']));
  });
});
