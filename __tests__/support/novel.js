import {readAgreement} from '../../src/db/agreement';
import {addDraft} from '../../src/db/drafts';
import {saveFeedback} from '../../src/db/feedback';
import {readNoteList} from '../../src/db/note_list';
import {createProject} from '../../src/db/projects';
import {createReader} from '../../src/db/readers';
import {addSections} from '../../src/db/sections';
import {inSections} from '../../src/rules/note_fields';
import {openTestDatabase} from './database';

// A project on real SQLite, driven by names. `ids` maps each name to its id.
export async function openNovel({
  sections = [],
  drafts = [],
  db,
  parentId,
  title = 'Novel',
} = {}) {
  db ??= await openTestDatabase();
  const run = async job => (await db.change(job)).result;
  const projectId = await run(tx => createProject(tx, {title, parentId}));
  const ids = {};
  const sectionIds = await run(tx => addSections(tx, projectId, sections));
  sections.forEach((name, index) => (ids[name] = sectionIds[index]));
  for (const label of drafts) {
    ids[label] = await run(tx => addDraft(tx, projectId, label));
  }
  const read = (reader, args) =>
    db.read(tx => reader(tx, {projectId, ...args}));
  const list = view =>
    read(readNoteList, {groupBy: 'section', count: 10_000, ...view});

  return {
    db,
    projectId,
    ids,
    run,
    read,
    list,

    // Each line is `{summary, section, tags, …}`, with none needed. Its `section` may
    // be a list, and so is `read`: the sections that the reader read.
    async add(
      reader,
      lines,
      {draft, section, read: part = [], ...fields} = {},
    ) {
      if (reader) {
        ids[reader] ??= await run(tx => createReader(tx, {name: reader}));
      }
      return run(tx =>
        saveFeedback(tx, {
          projectId,
          readerId: ids[reader] ?? null,
          draftId: ids[draft] ?? null,
          sectionId: ids[section] ?? null,
          readSections: part.map(name => ids[name]),
          receivedOn: '2027-01-06',
          lines: lines.map(line => ({
            summary: 'A point',
            ...inSections(
              [line.section ?? []]
                .flat()
                .map(name => ids[name])
                .filter(Boolean),
            ),
            ...line,
          })),
          ...fields,
        }),
      );
    },

    summaries: async view => (await list(view)).notes.map(note => note.summary),

    noteIds: async view => (await list(view)).notes.map(note => note.id),

    // Each card as "pacing 2/3 66% 2 notes 2 open".
    async cards(view) {
      const {cards, untagged, readers} = await read(readAgreement, view);
      return [...cards, untagged]
        .filter(Boolean)
        .map(
          card =>
            `${card.tag.name ?? 'Untagged'} ${card.readers}/${readers} ${card.percent}% ${card.notes} notes ${card.open} open`,
        );
    },
  };
}
