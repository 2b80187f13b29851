import fc from 'fast-check';
import omit from 'lodash/omit';
import {readAgreement} from '../../src/db/agreement';
import {readCatalog} from '../../src/db/catalog';
import {readComparison} from '../../src/db/comparison';
import {deleteFile, readFiles} from '../../src/db/files';
import {readNoteList} from '../../src/db/note_list';
import {deleteProject} from '../../src/db/projects';
import {purgeDeletedRows} from '../../src/db/sync/purge';
import {cardsOf, comparisonOf, mapOf} from '../support/answers';
import {blankBook, EDITS} from '../support/edits';
import {addFile, addProject} from '../sync/device';
import {backUp, bytesOf, everything, openOffline, restore} from './backups';

const DAY_MS = 24 * 60 * 60 * 1000;

const OPENING = ['addReader', 'addReader', 'insertSections'].concat(
  'addDraft',
  'addDraft',
  'addFeedback',
);

const steps = fc.array(
  fc.oneof(
    {arbitrary: fc.constantFrom(...Object.keys(EDITS)), weight: 2},
    {arbitrary: fc.constant('addFeedback'), weight: 1},
  ),
  {minLength: 5, maxLength: 25, size: 'max'},
);

const contents = fc.array(fc.uint8Array({maxLength: 2000}), {maxLength: 3});

const dices = fc.infiniteStream(fc.noBias(fc.nat(9999))).map(numbers => {
  const below = count => numbers.next().value % count;
  const one = list => list[below(list.length)];
  return {
    below,
    one,
    maybe: list => one([...list, null]),
    some: list => list.filter(() => below(3) === 0),
  };
});

async function play({device, book}, names, dice) {
  for (const {needs, apply} of names.map(name => EDITS[name])) {
    if (!needs || book[needs].length > 0) {
      await device.change(tx => apply(tx, book, dice));
    }
  }
}

async function writeNovel(names, files, dice) {
  const clock = {ahead: 0};
  const device = await openOffline({now: () => Date.now() + clock.ahead});
  const {projectId} = await addProject(device);
  const book = blankBook(projectId);
  await play({device, book}, [...OPENING, ...names], dice);
  for (const content of files) {
    await addFile(device, projectId, content);
  }
  const deleted = await addFile(device, projectId, 'Deleted');
  await device.change(tx => deleteFile(tx, deleted));
  return {device, book, clock, projectId};
}

// `num` stands for an id on one device only.
const withoutNums = value =>
  JSON.parse(
    JSON.stringify(value, (key, field) => (key === 'num' ? undefined : field)),
  );

async function answersOf(device, projectId) {
  const read = (reader, args) =>
    device.db.read(tx => reader(tx, {projectId, ...args}));
  const agreement = await read(readAgreement);
  const files = [];
  for (const file of await read(readFiles)) {
    files.push([omit(file, 'localPath'), await bytesOf(device, file.id)]);
  }
  const {section, draft, reader, tag} = await read(readCatalog);
  const {notes} = await read(readNoteList, {groupBy: 'section', count: 1000});
  return withoutNums({
    names: {section, draft, reader, tag},
    notes,
    cards: cardsOf(agreement),
    map: mapOf(agreement),
    comparison: comparisonOf(await read(readComparison)),
    files,
  });
}

async function expectSecondToChangeNothing(device, backup) {
  const before = await everything(device);
  expect(await restore(device, backup)).toMatchObject({isEmpty: true});
  expect(await everything(device)).toEqual(before);
}

const holds = (seed, numRuns, check) =>
  fc.assert(fc.asyncProperty(steps, contents, dices, steps, check), {
    seed,
    numRuns,
    endOnFailure: true,
  });

test('a backup restored on an empty device gives equal answers, stamps and bytes, and twice changes nothing', () =>
  holds(1, 8, async (names, files, dice) => {
    const {device, projectId} = await writeNovel(names, files, dice);
    const [backup, copy] = [await backUp(device), await openOffline()];
    await restore(copy, backup);
    expect(await answersOf(copy, projectId)).toEqual(
      await answersOf(device, projectId),
    );
    const stamps = one =>
      one.all(
        'SELECT id, updatedAt FROM notes WHERE deletedAt IS NULL ORDER BY id',
      );
    expect(await stamps(copy)).toEqual(await stamps(device));
    await expectSecondToChangeNothing(copy, backup);
    await expectSecondToChangeNothing(device, backup);
  }));

test('a deleted project comes back whole, before its purge and after', () =>
  holds(2, 6, async (names, files, dice) => {
    const {device, clock, projectId} = await writeNovel(names, files, dice);
    const backup = await backUp(device);
    const answers = await answersOf(device, projectId);
    for (const days of [0, 31]) {
      await device.change(tx => deleteProject(tx, projectId));
      clock.ahead = days * DAY_MS;
      await device.db.transaction(purgeDeletedRows);
      device.files.bytes.clear();
      await restore(device, backup);
      expect(await answersOf(device, projectId)).toEqual(answers);
      await expectSecondToChangeNothing(device, backup);
    }
  }));

test('an older backup brings back every note, and undoes no edit, merge or untagging', () =>
  holds(3, 10, async (names, files, dice, laterNames) => {
    const novel = await writeNovel(names, files, dice);
    const {device, projectId} = novel;
    const older = await backUp(device);
    const {notes: oldNotes} = await answersOf(device, projectId);
    await play(novel, laterNames, dice);
    // The later work is on this device, or came to it in a backup.
    const moved = await openOffline();
    await restore(moved, await backUp(device));

    for (const one of [device, moved]) {
      const before = await answersOf(one, projectId);
      await restore(one, older);
      const after = await answersOf(one, projectId);
      const idsOf = notes => notes.map(note => note.id);
      const own = note => omit(note, 'reader');
      expect(new Set(idsOf(after.notes))).toEqual(
        new Set(idsOf([...before.notes, ...oldNotes])),
      );
      expect(after.notes.map(own)).toEqual(
        expect.arrayContaining(before.notes.map(own)),
      );
      expect(omit(after.names, 'reader')).toEqual(omit(before.names, 'reader'));
      await expectSecondToChangeNothing(one, older);
    }
  }));
