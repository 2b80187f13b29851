import {CSV_HEAD, csvLines} from '../wording/csv_notes';
import {byName} from '../utils/search_text';
import {readCatalog} from './catalog';
import {describeNotes, ofFile} from './note_details';

const NOTES_PER_PART = 200;

// The order of the table's key, which is also the order of the Notes list.
const ORDER = 'p.state, p.rank, p.id';
const BEFORE_FIRST = {stateCode: -1, rank: 0, id: ''};
const PLACEMENTS = `SELECT * FROM placements p
  WHERE project = ? AND section = ? AND (${ORDER}) > (?, ?, ?)
  ORDER BY ${ORDER} LIMIT ${NOTES_PER_PART}`;

const EXTRAS = {
  stateCode: 'p.state',
  rank: 'p.rank',
  sessionId: 'n.sessionId',
  completedAt: 'n.completedAt',
  updatedAt: 'n.updatedAt',
  fileName: ofFile('name'),
  receivedOn:
    '(SELECT receivedOn FROM sessions WHERE id = n.sessionId AND deletedAt IS NULL)',
};

// Top-level projects by name, archived ones too.
export const readExportable = async tx =>
  byName(
    await tx.all(
      'SELECT id, title AS name FROM projects WHERE parentId IS NULL AND deletedAt IS NULL',
    ),
  );

async function readPart(tx, catalog, sectionNum, {stateCode, rank, id}) {
  const {num, title: projectTitle} = catalog.project;
  const params = [num, sectionNum, stateCode, rank, id];
  const notes = await describeNotes(tx, catalog, PLACEMENTS, params, {
    orderBy: ORDER,
    extras: EXTRAS,
  });
  return notes.map(note => Object.assign(note, {projectTitle}));
}

async function writeSection(tx, catalog, section, write) {
  let last = BEFORE_FIRST;
  while (last) {
    const notes = await readPart(tx, catalog, section?.num ?? 0, last);
    await write(csvLines(notes));
    last = notes[NOTES_PER_PART - 1];
  }
}

// Hands `write` the CSV of a project and its subprojects, a part at a time, and
// keeps none of it. It is one read, so no change can come between two parts.
export async function writeProjectCsv(tx, {projectId, write}) {
  const {projects} = await readCatalog(tx, {projectId, withSubprojects: true});
  await write(CSV_HEAD);
  for (const {id} of projects) {
    const catalog = await readCatalog(tx, {projectId: id});
    for (const section of [...catalog.section, null]) {
      await writeSection(tx, catalog, section, write);
    }
  }
}
