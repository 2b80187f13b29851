import {CSV_HEAD, csvLines} from '../wording/csv_notes';
import {byName} from '../utils/search_text';
import {withShownTitles} from '../wording/project_titles';
import {numOf, readCatalog} from './catalog';
import {readFixes} from './fixes';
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
  updatedAt: 'n.updatedAt',
  fileName: ofFile('name'),
  receivedOn:
    '(SELECT receivedOn FROM sessions WHERE id = n.sessionId AND deletedAt IS NULL)',
};

// Top-level projects by name, archived ones too.
export const readExportable = async tx =>
  byName(
    withShownTitles(
      await tx.all(
        'SELECT id, title FROM projects WHERE parentId IS NULL AND deletedAt IS NULL',
      ),
    ),
  );

async function writeProject(tx, {id: projectId, name: projectTitle}, write) {
  const catalog = await readCatalog(tx, {projectId});
  const fixes = await readFixes(tx, catalog);
  const rowOf = note =>
    Object.assign(note, {
      projectTitle,
      fixes: note.tags.flatMap(tag =>
        fixes.get(tag.id).map(fix => ({...fix, tag: tag.name})),
      ),
    });
  for (const section of [...catalog.section, null]) {
    let last = BEFORE_FIRST;
    while (last) {
      const {stateCode, rank, id} = last;
      const notes = await describeNotes(
        tx,
        catalog,
        PLACEMENTS,
        [catalog.project.num, numOf(section), stateCode, rank, id],
        {orderBy: ORDER, extras: EXTRAS},
      );
      if (notes.length > 0) {
        await write(csvLines(notes.map(rowOf)));
      }
      last = notes[NOTES_PER_PART - 1];
    }
  }
}

// Hands `write` the CSV of a project and its subprojects, a part at a time, and
// keeps none of it. It is one read, so no change can come between two parts.
export async function writeProjectCsv(tx, {projectId, write}) {
  const {projects} = await readCatalog(tx, {projectId, withSubprojects: true});
  await write(CSV_HEAD);
  for (const project of withShownTitles(projects)) {
    await writeProject(tx, project, write);
  }
}
