import {deleteRows} from '../../src/db/core/write';
import {
  addDraft,
  deleteDraft,
  makeDraftCurrent,
  moveDraft,
} from '../../src/db/drafts';
import {
  deleteFeedback,
  readFeedback,
  saveFeedback,
} from '../../src/db/feedback';
import {
  addTagToNotes,
  deleteNotes,
  setNotesStatus,
  updateNotes,
} from '../../src/db/notes';
import {createReader} from '../../src/db/readers';
import {addSections, deleteSection, moveSection} from '../../src/db/sections';
import {readFix, readFixes, saveFix} from '../../src/db/tag_fixes';
import {deleteTag, renameTag, untagNotes} from '../../src/db/tags';
import {stateOf} from './recount';

export const TAG_NAMES = ['pacing', 'Pacing', 'voice', 'ending', 'POV', 'pov '];
export const keyOf = name => name.trim().toLowerCase();

export const SUMMARIES = ['Too slow', 'Too fast', 'Unclear'];
export const PRIORITIES = ['none', 'low', 'medium', 'high'];

const idsOf = notes => notes.map(note => note.id);
const without = (list, item) => list.filter(other => other !== item);

function relink(items, facet, from, to) {
  items
    .filter(item => item[facet] === from)
    .forEach(item => (item[facet] = to));
}

const everything = book => [...book.notes, ...book.feedback];

function retag(notes, from, to) {
  for (const note of notes.filter(({tags}) => tags.includes(from))) {
    note.tags = [...new Set([...without(note.tags, from), ...to])];
  }
}

function move(book, list, dice) {
  const id = dice.one(book[list]);
  const index = dice.below(book[list].length);
  book[list] = without(book[list], id).toSpliced(index, 0, id);
  return [id, index];
}

// Each edit is made twice: in the database, and on a book as recount.js takes
// it. `needs` names the book's list that must not be empty.
export const EDITS = {
  addReader: {
    async apply(tx, book) {
      book.readers.push(
        await createReader(tx, {
          name: `Reader ${String(book.made++).padStart(3, '0')}`,
        }),
      );
    },
  },
  deleteReader: {
    needs: 'readers',
    async apply(tx, book, dice) {
      const id = dice.one(book.readers);
      await deleteRows(tx, 'readers', [id]);
      book.readers = without(book.readers, id);
      relink(everything(book), 'reader', id, null);
    },
  },
  insertSections: {
    async apply(tx, book, dice) {
      const index = dice.below(book.sections.length + 1);
      book.sections.splice(
        index,
        0,
        ...(await addSections(tx, book.projectId, ['Scene', 'Scene'], index)),
      );
    },
  },
  moveSection: {
    needs: 'sections',
    apply: (tx, book, dice) =>
      moveSection(tx, book.projectId, ...move(book, 'sections', dice)),
  },
  mergeOrDeleteSection: {
    needs: 'sections',
    async apply(tx, book, dice) {
      const id = dice.one(book.sections);
      book.sections = without(book.sections, id);
      const home = dice.maybe(book.sections);
      await deleteSection(tx, book.projectId, id, home);
      relink(everything(book), 'section', id, home);
    },
  },
  addDraft: {
    async apply(tx, book) {
      book.drafts.push(await addDraft(tx, book.projectId, 'Draft'));
      book.current ??= book.drafts[0];
    },
  },
  moveDraft: {
    needs: 'drafts',
    apply: (tx, book, dice) =>
      moveDraft(tx, book.projectId, ...move(book, 'drafts', dice)),
  },
  makeCurrent: {
    needs: 'drafts',
    apply: (tx, book, dice) =>
      makeDraftCurrent(
        tx,
        book.projectId,
        (book.current = dice.one(book.drafts)),
      ),
  },
  deleteDraft: {
    needs: 'drafts',
    async apply(tx, book, dice) {
      const id = dice.one(book.drafts);
      book.drafts = without(book.drafts, id);
      const home = dice.maybe(book.drafts);
      await deleteDraft(tx, book.projectId, id, home);
      relink(everything(book), 'draft', id, home);
      book.current = book.current === id ? book.drafts.at(-1) : book.current;
    },
  },
  addFeedback: {
    async apply(tx, book, dice) {
      const [reader, draft, section] = [
        book.readers,
        book.drafts,
        book.sections,
      ].map(dice.maybe);
      const readAll = dice.below(3) === 0;
      // With no reader and no lines there would be nothing to save.
      const count = dice.below(6) + (reader ? 0 : 1);
      const lines = Array.from({length: count}, () => ({
        summary: dice.one(SUMMARIES),
        sectionId: dice.maybe(book.sections),
        priority: dice.one(PRIORITIES),
        praise: dice.below(3) === 0,
        tags: dice.some(TAG_NAMES),
      }));
      const form = {
        projectId: book.projectId,
        readerId: reader,
        draftId: draft,
        sectionId: section,
        readAll,
        receivedOn: '2027-01-06',
        lines,
      };
      const id = await saveFeedback(tx, form);
      const stored = await tx.all(
        'SELECT id FROM notes WHERE sessionId = ? ORDER BY num',
        [id],
      );
      book.feedback.push({id, reader, draft, section, readAll});
      book.notes.push(
        ...lines.map(({sectionId, tags, ...line}, index) => ({
          ...line,
          id: stored[index].id,
          feedback: id,
          reader,
          draft,
          section: sectionId,
          tags: [...new Set(tags.map(keyOf))],
          status: 'open',
          flagged: false,
        })),
      );
    },
  },
  editFeedback: {
    needs: 'feedback',
    async apply(tx, book, dice) {
      const item = dice.one(book.feedback);
      const original = await readFeedback(tx, {sessionId: item.id});
      const changes = {
        reader: dice.maybe(book.readers),
        draft: dice.maybe(book.drafts),
      };
      const [dropped, ...lines] = original.lines;
      await saveFeedback(
        tx,
        {...original, readerId: changes.reader, draftId: changes.draft, lines},
        original,
      );
      book.notes = book.notes.filter(note => note.id !== dropped?.noteId);
      [item, ...book.notes.filter(note => note.feedback === item.id)].forEach(
        row => Object.assign(row, changes),
      );
    },
  },
  deleteFeedback: {
    needs: 'feedback',
    async apply(tx, book, dice) {
      const item = dice.one(book.feedback);
      await deleteFeedback(tx, item.id);
      book.feedback = without(book.feedback, item);
      book.notes = book.notes.filter(note => note.feedback !== item.id);
    },
  },
  changeNotes: {
    async apply(tx, book, dice) {
      const notes = dice.some(book.notes);
      const flagged = dice.below(2) === 0;
      const [section, priority] = [
        dice.maybe(book.sections),
        dice.one(PRIORITIES),
      ];
      await updateNotes(tx, idsOf(notes), {
        flagged,
        priority,
        sectionId: section,
      });
      notes.forEach(note => Object.assign(note, {flagged, section, priority}));
    },
  },
  decideNotes: {
    async apply(tx, book, dice) {
      const notes = dice.some(book.notes);
      const status = dice.one(['open', 'complete', 'complete', 'declined']);
      await setNotesStatus(tx, idsOf(notes), status);
      // Of a mix of open and closed notes, only the open ones are closed.
      const others = notes.filter(
        note => ![status, 'praise'].includes(stateOf(note)),
      );
      const open = others.filter(note => note.status === 'open');
      (open.length > 0 ? open : others).forEach(note => (note.status = status));
    },
  },
  praiseNotes: {
    async apply(tx, book, dice) {
      const [notes, praise] = [dice.some(book.notes), dice.below(2) === 0];
      await updateNotes(tx, idsOf(notes), {praise});
      notes.forEach(note => (note.praise = praise));
    },
  },
  writeFix: {
    async apply(tx, book, dice) {
      const tag = keyOf(dice.one(TAG_NAMES));
      const [own] = await readFixes(tx, {projectId: book.projectId, tag});
      if (own) {
        const text = `Fix ${book.made++}`;
        await saveFix(tx, (await readFix(tx, own)).rows, text);
        book.fixes[tag] = [text];
      }
    },
  },
  rewordNotes: {
    async apply(tx, book, dice) {
      const [notes, summary] = [dice.some(book.notes), dice.one(SUMMARIES)];
      await updateNotes(tx, idsOf(notes), {summary});
      notes.forEach(note => (note.summary = summary));
    },
  },
  tagNotes: {
    async apply(tx, book, dice) {
      const [notes, name] = [dice.some(book.notes), dice.one(TAG_NAMES)];
      await addTagToNotes(tx, idsOf(notes), name);
      notes.forEach(
        note => (note.tags = [...new Set([...note.tags, keyOf(name)])]),
      );
    },
  },
  untagNotes: {
    async apply(tx, book, dice) {
      const [notes, key] = [dice.some(book.notes), keyOf(dice.one(TAG_NAMES))];
      await untagNotes(tx, idsOf(notes), key);
      retag(notes, key, []);
    },
  },
  renameOrMergeTag: {
    async apply(tx, book, dice) {
      const [key, name] = [keyOf(dice.one(TAG_NAMES)), dice.one(TAG_NAMES)];
      await renameTag(tx, book, key, name);
      retag(book.notes, key, [keyOf(name)]);
      const moved = book.fixes[key] ?? [];
      delete book.fixes[key];
      (book.fixes[keyOf(name)] ??= []).push(...moved);
    },
  },
  deleteTag: {
    async apply(tx, book, dice) {
      const key = keyOf(dice.one(TAG_NAMES));
      await deleteTag(tx, book, key);
      delete book.fixes[key];
      retag(book.notes, key, []);
    },
  },
  deleteNote: {
    needs: 'notes',
    async apply(tx, book, dice) {
      const note = dice.one(book.notes);
      await deleteNotes(tx, [note.id]);
      book.notes = without(book.notes, note);
    },
  },
};
