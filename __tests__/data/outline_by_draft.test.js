import {strFromU8, strToU8, unzipSync, zipSync} from 'fflate';
import fc from 'fast-check';
import {readCatalog} from '../../src/db/catalog';
import {
  addDraft,
  deleteDraft,
  makeDraftCurrent,
  moveDraft,
} from '../../src/db/drafts';
import {saveRows} from '../../src/db/core/write';
import addedSections from '../../src/db/migrations/added_sections';
import {readDraftOutline} from '../../src/db/outline';
import {
  addSections,
  cutSection,
  deleteSection,
  renameSection,
  setSectionDrafts,
} from '../../src/db/sections';
import {entryName} from '../../src/wording/entry_name';
import {
  draftMark,
  formerName,
  outlineOf,
  sectionIn,
  sectionsText,
} from '../../src/wording/outline';
import {backUp, restore} from '../backup/backups';
import {openTestDatabase} from '../support/database';
import {openNovel} from '../support/novel';

const namesOf = entries => entries.map(({name}) => name).join(' ');

// Each edit takes names, and resolves to its Undo.
async function openBook(sections, drafts) {
  const novel = await openNovel({sections, drafts});
  const {db, ids, projectId} = novel;
  const edit = (write, ...args) =>
    db.change(tx => write(tx, projectId, ...args));
  const catalog = () => novel.read(readCatalog);
  const section = async name =>
    (await catalog()).section.find(({id}) => id === ids[name]);
  return {
    ...novel,
    catalog,
    section,
    async addDraft(name) {
      ids[name] = (await edit(addDraft, name)).result;
    },
    async insert(name, draft) {
      const done = await edit(addSections, [name], undefined, ids[draft]);
      [ids[name]] = done.result;
    },
    async rename(name, to) {
      const entry = await section(name);
      return db.change(tx => renameSection(tx, entry, to));
    },
    workOn: draft => edit(makeDraftCurrent, ids[draft]),
    cut: (name, draft) => edit(cutSection, ids[name], ids[draft]),
    bound: (name, from, to) =>
      edit(setSectionDrafts, ids[name], {addedIn: ids[from], cutIn: ids[to]}),
    move: (draft, index) => edit(moveDraft, ids[draft], index),
    remove: (draft, home) => edit(deleteDraft, ids[draft], ids[home]),
    // Each draft as "D1: A B".
    async outlines() {
      const read = await catalog();
      return read.draft.map(
        ({id, name}) => `${name}: ${namesOf(outlineOf(read, id))}`,
      );
    },
  };
}

// The second draft cuts Old and adds New, and the third cuts Late.
async function openRevised() {
  const book = await openBook(['Old', 'Late'], ['D1', 'D2', 'D3']);
  await book.cut('Old', 'D2');
  await book.insert('New', 'D2');
  await book.cut('Late', 'D3');
  return book;
}
const REVISED = ['D1: Old Late', 'D2: Late New', 'D3: New'];

test.each([
  ['remove', ['D2'], ['D1: Old Late', 'D3: New']],
  ['remove', ['D3'], ['D1: Old Late', 'D2: Late New']],
  ['remove', ['D1'], ['D2: Old Late New', 'D3: Old New']],
  ['remove', ['D2', 'D1'], ['D1: Old Late New', 'D3: New']],
  ['remove', ['D2', 'D3'], ['D1: Old Late', 'D3: Late New']],
  ['remove', ['D3', 'D2'], ['D1: Old Late', 'D2: Late New']],
  ['remove', ['D1', 'D2'], ['D2: Old Late New', 'D3: New']],
  ['move', ['D3', 1], ['D1: Old Late', 'D3: Old', 'D2: New']],
  ['move', ['D2', 0], ['D2: Old Late New', 'D1: Old Late New', 'D3: Old New']],
])('%s %j gives %j, until it is undone', async (verb, args, outlines) => {
  const book = await openRevised();
  const {undo} = await book[verb](...args);
  expect(await book.outlines()).toEqual(outlines);
  await undo();
  expect(await book.outlines()).toEqual(REVISED);
});

test('what a deleted last draft changed stays out of the next one to be added', async () => {
  const book = await openBook(['A', 'Old'], ['D1', 'D2']);
  await book.workOn('D2');
  await book.cut('Old', 'D2');
  await book.insert('New');
  await book.rename('A', 'B');
  await book.remove('D2');
  await book.addDraft('D3');
  expect(await book.outlines()).toEqual(['D1: A Old New', 'D3: A Old New']);
});

test('a cut outlasts the row of its draft, as after a purge or from a backup', async () => {
  const book = await openRevised();
  await book.db.transaction(async tx => {
    await tx.all("DELETE FROM drafts WHERE label = 'D2'");
    tx.touched.add('drafts');
  });
  expect(await book.outlines()).toEqual(['D1: Old Late', 'D3: New']);
});

test('a section can be cut from a draft that another was merged into', async () => {
  const book = await openRevised();
  await book.remove('D2', 'D3');
  await book.cut('Late', 'D3');
  expect(await book.outlines()).toEqual(['D1: Old Late', 'D3: New']);
});

test('a section starts with the one that was merged into it, unless the writer says otherwise', async () => {
  const book = await openRevised();
  const {ids, projectId} = book;
  await book.run(tx => deleteSection(tx, projectId, ids.Late, ids.New));
  expect(await book.outlines()).toEqual(['D1: Old New', 'D2: New', 'D3: New']);
  await book.bound('New', 'D3');
  expect(await book.outlines()).toEqual(['D1: Old', 'D2: ', 'D3: New']);
});

test('a cut holds when two devices each started the draft', async () => {
  const book = await openBook(['A', 'Old'], ['D1', 'D2', 'Twin']);
  await book.cut('Old', 'Twin');
  await book.run(tx =>
    saveRows(tx, 'drafts', [{id: book.ids.Twin, number: 2}]),
  );
  await book.remove('Twin', 'D2');
  expect(await book.outlines()).toEqual(['D1: A Old', 'D2: A']);
});

test('a project’s first sections are in every draft, and later ones start in theirs', async () => {
  const book = await openBook([], ['D1', 'D2']);
  await book.workOn('D2');
  await book.insert('First');
  await book.insert('Second');
  await book.insert('Found', 'D1');
  expect(await book.outlines()).toEqual([
    'D1: First Found',
    'D2: First Second Found',
  ]);
  expect(draftMark(await book.section('Second'))).toBe('New in D2');
});

test('a rename changes the current draft’s name alone', async () => {
  const book = await openBook(['A'], ['D1', 'D2', 'D3']);
  await book.workOn('D3');
  await book.rename('A', 'C');
  await book.workOn('D2');
  const {undo} = await book.rename('A', 'B');
  expect(await book.outlines()).toEqual(['D1: A', 'D2: B', 'D3: C']);
  const {section, draft} = await book.catalog();
  expect(section[0].name).toBe('B');
  expect(formerName(section[0], draft[0])).toBe('was A');
  expect(formerName(section[0], draft[1])).toBeNull();
  await undo();
  expect(await book.outlines()).toEqual(['D1: A', 'D2: A', 'D3: C']);
  expect(await book.db.read(tx => tx.all('SELECT 1 FROM conflicts'))).toEqual(
    [],
  );
});

test('a cut chapter is told from the one that took its number', async () => {
  const book = await openBook(['Chapter 1', 'Chapter 2'], ['D1', 'D2']);
  await book.workOn('D2');
  await book.cut('Chapter 1', 'D2');
  await book.rename('Chapter 2', 'Chapter 1');
  const catalog = await book.catalog();
  const shown = entries => entries.map(entry => entryName('section', entry));
  expect(shown(catalog.section)).toEqual([
    'Chapter 1 (Cut in D2)',
    'Chapter 1',
  ]);
  expect(shown(outlineOf(catalog, book.ids.D1))).toEqual([
    'Chapter 1',
    'Chapter 2',
  ]);
  expect(shown(outlineOf(catalog, null))).toEqual(['Chapter 1']);
});

test('a run that lost a chapter reads rightly in either draft', async () => {
  const names = ['1. Sun', '2. Rain', '3. Snow'];
  const book = await openBook(names, ['D1', 'D2']);
  await book.workOn('D2');
  await book.cut('2. Rain', 'D2');
  await book.rename('3. Snow', '2. Snow');
  const {section, draft} = await book.catalog();
  const earlier = section.map(one => sectionIn(one, draft[0]));
  expect(sectionsText(section)).toBe('Sections 1–2 and 1 cut');
  expect(sectionsText(earlier)).toBe('Sections 1–3');
  expect(formerName(section[2], draft[0])).toBe('was Section 3');
});

test('a picker also lists a section where the draft has notes', async () => {
  const book = await openRevised();
  await book.add('Reader A', [{section: 'Late'}], {draft: 'D2'});
  const [id] = await book.noteIds();
  await book.run(tx => saveRows(tx, 'notes', [{id, alsoIn: [book.ids.Old]}]));
  const listed = async draft =>
    namesOf(await book.read(readDraftOutline, {draftId: book.ids[draft]}));
  expect(await listed('D2')).toBe('Old Late New');
  expect(await listed('D3')).toBe('New');
});

test('no edits of drafts leave a section in none, and a new draft copies the last', async () => {
  const draft = fc.nat(9);
  const step = fc.tuple(
    fc.constantFrom('addDraft', 'move', 'remove', 'merge', 'bound', 'rename'),
    draft,
    draft,
  );
  const property = fc.asyncProperty(
    fc.array(step, {minLength: 6, maxLength: 14}),
    async steps => {
      const book = await openBook(['A'], ['D1', 'D2', 'D3']);
      for (const [at, [verb, one, other]] of steps.entries()) {
        const before = await book.outlines();
        const names = before.map(outline => outline.split(':')[0]);
        const [a, b] = [one, other].map(n => names[n % names.length]);
        if (verb === 'addDraft') {
          await book.addDraft(`N${at}`);
          const copy = before.at(-1).replace(/^\w+/, `N${at}`);
          expect(await book.outlines()).toEqual([...before, copy]);
        } else if (verb === 'rename') {
          await book.workOn(a);
          await book.rename('A', `A${at}`);
        } else if (verb === 'move') {
          await book.move(a, names.indexOf(b));
        } else if (a !== b) {
          await (verb === 'bound'
            ? book.bound('A', a, b)
            : book.remove(a, verb === 'merge' ? b : null));
        }
        expect((await book.outlines()).join()).toContain(': A');
      }
    },
  );
  await fc.assert(property, {seed: 20, numRuns: 40});
});

describe('sections stored before they knew their drafts', () => {
  async function migrated(book) {
    await book.db.transaction(async tx => {
      await tx.all('UPDATE sections SET addedIn = NULL, createdAt = NULL');
      tx.touched.add('sections');
      await addedSections[0](tx);
    });
    return book.outlines();
  }

  test('one made after a later draft is new there, unless it has earlier notes', async () => {
    const book = await openBook(['A'], ['D1']);
    await book.insert('Early');
    await book.addDraft('D2');
    await book.insert('New');
    await book.insert('Noted');
    await book.add('Reader A', [{section: 'Noted'}], {draft: 'D1'});
    await book.addDraft('D3');
    expect(await migrated(book)).toEqual([
      'D1: A Early Noted',
      'D2: A Early New Noted',
      'D3: A Early New Noted',
    ]);
  });

  test('a backup of that time is read in the same way', async () => {
    const book = await openBook(['A'], ['D1']);
    await book.addDraft('D2');
    await book.insert('New');
    await book.db.transaction(tx =>
      tx.all('UPDATE sections SET addedIn = NULL, createdAt = NULL'),
    );
    const entries = unzipSync((await backUp({db: book.db, files: {}})).bytes);
    const manifest = JSON.parse(strFromU8(entries['backup.json']));
    entries['backup.json'] = strToU8(JSON.stringify({...manifest, version: 1}));
    const db = await openTestDatabase();
    await restore({db, files: {}}, {bytes: zipSync(entries)});
    const {section} = await db.read(tx => readCatalog(tx, book));
    expect(section.map(draftMark)).toEqual([null, 'New in D2']);
  });

  test('those set up after the later draft are in every draft', async () => {
    const book = await openBook([], ['D1', 'D2']);
    await book.add('Reader A', [], {draft: 'D1', readAll: true});
    await book.insert('A');
    await book.insert('B');
    await book.add('Reader B', [{section: 'A'}], {draft: 'D2'});
    await book.insert('New');
    expect(await migrated(book)).toEqual(['D1: A B', 'D2: A B New']);
  });
});

test.each([
  [[], 'No section'],
  [[1], 'Chapter 8'],
  [[1, 2, 3], 'Chapters 8–10'],
  [[1, 3], 'Chapters 8, 10'],
  [[0, 1], 'Prologue, Chapter 8'],
  [[0, 1, 2, 4], 'Prologue to Chapter 9: Salt, 11. Tide'],
  [[4, 5], 'Sections 11–12'],
])('sections %j read as %s', (places, text) => {
  const outline = [
    ...['Prologue', 'Chapter 8', 'Chapter 9: Salt', 'Chapter 10'],
    ...['11. Tide', '12. Ebb'],
  ].map(name => ({id: name, name}));
  const sections = places.map(place => outline[place]);
  expect(sectionsText(sections, outline)).toBe(text);
});
