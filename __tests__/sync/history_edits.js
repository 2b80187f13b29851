import {v7 as newId} from 'uuid';
import {deleteRows, saveRows} from '../../src/db/core/write';
import {addDraft, deleteDraft, makeDraftCurrent} from '../../src/db/drafts';
import {deleteFeedback, saveFeedback} from '../../src/db/feedback';
import {removeInto} from '../../src/db/merges';
import {
  addTagToNotes,
  reassignNotes,
  setNotesStatus,
  updateNotes,
} from '../../src/db/notes';
import {createReader, deleteReader} from '../../src/db/readers';
import {readRecentlyDeleted, restoreEntry} from '../../src/db/recently_deleted';
import {addSections, cutSection, moveSection} from '../../src/db/sections';
import {
  readConflicts,
  readNamesakeMerges,
  restoreConflict,
  separateNamesakes,
} from '../../src/db/sync/conflicts';
import {deleteTag, renameTag, untagNotes} from '../../src/db/tags';

const TAGS = ['pacing', 'Pacing', 'ending'];

export const choose = (list, pick) => list[pick % list.length];

const set = (table, fieldsOf) => [
  table,
  (tx, row, user) =>
    saveRows(tx, table, [{id: row.id, ...fieldsOf(row, user)}]),
];

const idsOf = row => (row ? [row.id] : []);

const retype = (table, field) => set(table, (_, {type}) => ({[field]: type()}));

const remove = table => [table, (tx, {id}) => deleteRows(tx, table, [id])];

const merge = table => [
  table,
  (tx, row, {another}) => {
    const home = another(table, row);
    return home && removeInto(tx, table, row.id, home.id);
  },
];

// Each is `[table, job]`, and `job(tx, row, user)` acts on a row that shows.
// `user.type()` gives a new text, and `user.another(table, row)` a row beside it.
export const EDITS = {
  summary: retype('notes', 'summary'),
  comment: retype('notes', 'comment'),
  title: retype('projects', 'title'),
  sectionName: retype('sections', 'name'),
  draftLabel: retype('drafts', 'label'),
  readerInfo: retype('readers', 'info'),
  oldFix: retype('tags', 'fix'),
  fix: retype('fixes', 'text'),
  addFix: [
    'tags',
    (tx, tag, {type, another}) =>
      saveRows(tx, 'fixes', [
        {
          id: newId(),
          projectId: tag.projectId,
          tagId: tag.id,
          draftId: another('drafts', tag)?.id ?? null,
          text: type(),
        },
      ]),
  ],
  span: set('notes', (note, {another}) => ({
    alsoIn: idsOf(another('sections', note)),
  })),
  readPart: set('sessions', (feedback, {another}) => ({
    readSections: idsOf(another('sections', feedback)),
  })),
  position: set('notes', (_, {pick}) => ({position: pick / 2})),
  earlierName: set('sections', (section, {another, type}) => {
    const draft = another('drafts', section);
    return (
      draft && {earlierNames: {...section.earlierNames, [draft.id]: type()}}
    );
  }),
  cut: [
    'sections',
    (tx, section, {another}) => {
      const draft = another('drafts', section);
      return draft && cutSection(tx, section.projectId, section.id, draft.id);
    },
  ],
  giveTo: [
    'notes',
    (tx, {id}, {another}) =>
      reassignNotes(tx, [id], {readerId: another('readers', {})?.id ?? null}),
  ],
  addNamesakes: [
    'projects',
    async (tx, {id: projectId}, {type}) =>
      saveFeedback(tx, {
        projectId,
        receivedOn: '2027-01-06',
        readerId: await createReader(tx, {name: 'Reader A'}),
        draftId: await addDraft(tx, projectId, 'Draft 2'),
        lines: [
          {
            summary: type(),
            sectionId: (await addSections(tx, projectId, ['Epilogue']))[0],
          },
        ],
      }),
  ],
  keepApart: [
    'projects',
    async tx => separateNamesakes(tx, await readNamesakeMerges(tx)),
  ],
  flag: set('notes', note => ({flagged: !note.flagged})),
  praise: set('notes', note => ({praise: !note.praise})),
  archive: set('projects', project => ({archived: !project.archived})),
  readAll: set('sessions', feedback => ({readAll: !feedback.readAll})),
  recolor: set('tags', (_, {pick}) => ({color: `#00000${pick % 10}`})),
  tick: [
    'notes',
    (tx, {id}, {pick}) =>
      setNotesStatus(tx, [id], choose(['complete', 'open', 'declined'], pick)),
  ],
  file: [
    'notes',
    (tx, note, {another}) =>
      updateNotes(tx, [note.id], {
        sectionId: another('sections', note)?.id ?? null,
      }),
  ],
  tag: [
    'notes',
    (tx, {id}, {pick}) => addTagToNotes(tx, [id], choose(TAGS, pick)),
  ],
  untag: ['notes', (tx, {id}) => untagNotes(tx, [id], 'pacing')],
  addSection: [
    'projects',
    (tx, {id}, {type, pick}) => addSections(tx, id, [type()], pick % 3),
  ],
  moveSection: [
    'sections',
    (tx, {projectId, id}, {pick}) => moveSection(tx, projectId, id, pick % 3),
  ],
  addDraft: [
    'projects',
    async (tx, {id}, {type}) =>
      makeDraftCurrent(tx, id, await addDraft(tx, id, type())),
  ],
  chooseDraft: [
    'drafts',
    (tx, {projectId, id}) => makeDraftCurrent(tx, projectId, id),
  ],
  addFeedback: [
    'projects',
    async (tx, {id: projectId}, {type, another, pick}) =>
      saveFeedback(tx, {
        projectId,
        receivedOn: '2027-01-06',
        readerId:
          (pick % 3 > 0 && another('readers', {})?.id) ||
          (await createReader(tx, {name: type()})),
        draftId: another('drafts', {projectId})?.id ?? null,
        lines: [type(), type()].map(summary => ({
          summary,
          sectionId: another('sections', {projectId})?.id ?? null,
        })),
      }),
  ],
  mergeSection: merge('sections'),
  mergeReader: merge('readers'),
  mergeDraft: [
    'drafts',
    (tx, draft, {another}) =>
      deleteDraft(tx, draft.projectId, draft.id, another('drafts', draft)?.id),
  ],
  mergeTag: [
    'tags',
    (tx, tag, {pick}) =>
      renameTag(tx, tag, tag.name.toLowerCase(), choose(TAGS, pick)),
  ],
  deleteNote: remove('notes'),
  deleteSection: remove('sections'),
  deleteProject: remove('projects'),
  deleteFeedback: ['sessions', (tx, {id}) => deleteFeedback(tx, id)],
  deleteReader: [
    'readers',
    (tx, {id}, {pick}) => deleteReader(tx, id, {withNotes: pick % 2 === 0}),
  ],
  deleteTag: ['tags', (tx, tag) => deleteTag(tx, tag, tag.name.toLowerCase())],
  restoreDeleted: [
    'readers',
    async (tx, _, {pick}) => {
      const groups = await readRecentlyDeleted(tx);
      const entry = choose(
        groups.flatMap(group => group.entries),
        pick,
      );
      return entry && restoreEntry(tx, entry);
    },
  ],
  restoreText: [
    'conflicts',
    async (tx, _, {pick}) => {
      const conflict = choose(await readConflicts(tx), pick);
      return conflict?.canRestore && restoreConflict(tx, conflict);
    },
  ],
};
