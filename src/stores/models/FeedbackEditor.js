import isEqual from 'lodash/isEqual';
import keyBy from 'lodash/keyBy';
import map from 'lodash/map';
import mapValues from 'lodash/mapValues';
import pick from 'lodash/pick';
import {computed} from 'mobx';
import {getEnv, getSnapshot, onSnapshot, types} from 'mobx-state-tree';
import {FEEDBACK_FIELDS} from '../../db/feedback';
import {BLANK_FORM} from '../../intake/forms';
import {isBlank, isWritten, newLine} from '../../intake/lines';
import {namesWanted} from '../../intake/missing_names';
import {noteFieldsOf, TYPED_NOTE_FIELDS} from '../../rules/note_fields';
import {fieldProblem} from '../../wording/field_problem';
import {offerUndo} from '../changes';
import {KeptForm} from './KeptForm';
import {isMarked, mapSome, rowsOf, shownOf} from './line_edits';

const problems = new WeakMap();

// Why each of a line's texts can't be saved, or null.
export function problemsOf(line) {
  if (!problems.has(line)) {
    const problemOf = field =>
      isBlank(line) ? null : fieldProblem('notes', field, line[field]);
    problems.set(
      line,
      Object.fromEntries(TYPED_NOTE_FIELDS.map(key => [key, problemOf(key)])),
    );
  }
  return problems.get(line);
}

// A half-typed tag neither becomes real nor is lost until the writer has seen it.
const faultOf = line =>
  TYPED_NOTE_FIELDS.find(field => problemsOf(line)[field]) ??
  (line.typed_tag.trim() !== '' && 'tag');

// What the form calls one of a line's fields.
export const fieldName = (line, field) => `${line.key} ${field}`;

const whatIsSaved = form => ({
  ...pick(form, FEEDBACK_FIELDS),
  lines: form.lines.filter(isWritten).map(line => ({
    ...noteFieldsOf(line),
    ...pick(line, 'noteId', 'tags'),
    isEdited: Boolean(line.reader || line.typed_tag),
  })),
});

// The state of one reader's feedback form, whose edits are in use_cases/.
// `original` is set when it edits a saved one.
export const FeedbackEditor = KeptForm.named('FeedbackEditor')
  .props(mapValues(BLANK_FORM, blank => types.frozen(blank)))
  .volatile(() => ({
    // The line that shows all its controls, and whether its tag field is open.
    active_key: null,
    is_tagging: false,
    focus_key: null,
    focus_index: 0,
    // The line whose suggestions hold still, and the tags that were last offered.
    held_key: null,
    known_tags: [],
    last_paste: null,
    cut_text: '',
    shows_aside: false,
    shows_source: false,
    has_made_others: false,
    // An import that Save waits for. It resolves to whether it worked.
    work: null,
  }))
  .views(self => ({
    get params() {
      return getEnv(self).route.params;
    },
    get values() {
      return getSnapshot(self);
    },
    get shown() {
      return shownOf(self.lines);
    },
    get set_aside() {
      return self.lines.filter(line => line.aside);
    },
    get written() {
      return self.lines.filter(isWritten);
    },
    get unmarked() {
      return self.written.filter(line => !isMarked(line));
    },
    get has_chatter() {
      return self.written.length > 1 && self.unmarked.length > 0;
    },
    get faulty_lines() {
      return self.written.filter(faultOf);
    },
    get reader_chosen() {
      return Boolean(self.readerId ?? self.new_reader);
    },
    get has_reading() {
      return self.readAll || self.readSections.length > 0 || !!self.sectionId;
    },
    get has_words() {
      return self.sourceText !== '' || !self.lines.every(isBlank);
    },
    get is_dirty() {
      const isChanged = self.original
        ? self.set_aside.length > 0 ||
          !isEqual(whatIsSaved(self), whatIsSaved(self.original))
        : self.has_details || self.has_words || self.lines.some(isMarked);
      return isChanged || self.pending_paste !== '' || !!self.new_reader;
    },
    // Whether the forms that wait their turn open after this one.
    get leads_on() {
      return !self.original || self.has_made_others;
    },
    get source_problem() {
      return fieldProblem('sessions', 'sourceText', self.sourceText);
    },
    get first_fault() {
      const [line] = self.faulty_lines;
      return line
        ? fieldName(line, faultOf(line))
        : self.source_problem && 'sourceText';
    },
    get by_key() {
      return keyBy(self.lines, 'key');
    },
    lineOf: key => self.by_key[key],
    stateOf: key => ({
      line: self.lineOf(key),
      isActive: key === self.active_key,
      isTagging: key === self.active_key && self.is_tagging,
      wantsFocus: key === self.focus_key,
    }),
    neighbourOf: (key, step) =>
      self.shown[self.shown.findIndex(line => line.key === key) + step],
  }))
  // Typing changes none of these, so it draws nothing that watches them.
  .volatile(self => ({
    rows: computed(() => rowsOf(self.shown), {equals: isEqual}),
    wanted: computed(() => namesWanted([self]), {equals: isEqual}),
    tagged: computed(() => self.shown.filter(line => line.tags.length > 0), {
      equals: (a, b) => isEqual(map(a, 'tags'), map(b, 'tags')),
    }),
  }))
  .actions(self => {
    let endOffer = null;
    return {
      afterCreate() {
        self.update({});
      },
      // There is always a line to type in.
      update(changes) {
        Object.assign(self, changes);
        if (self.lines.every(line => line.aside)) {
          self.lines = [...self.lines, newLine(pick(self, 'sectionId'))];
        }
      },
      editLine(key, changes) {
        self.lines = mapSome(self.lines, line => line.key === key, changes);
        // The writer has moved on from a tag that they were typing.
        if (
          key !== self.active_key &&
          self.lineOf(self.active_key)?.typed_tag
        ) {
          self.is_tagging = false;
        }
      },
      setDetails(details) {
        self.update({...details, has_details: true});
      },
      activate(key, isTagging = key === self.active_key && self.is_tagging) {
        self.update({active_key: key, is_tagging: isTagging});
      },
      focus(key) {
        self.activate(key, false);
        self.update({
          focus_key: key,
          focus_index: self.shown.findIndex(line => line.key === key),
          shows_aside: false,
        });
      },
      // Mounts the field that blocks Save, so that it can be scrolled to.
      uncoverFault() {
        const [line] = self.faulty_lines;
        if (line) {
          self.activate(line.key);
          self.focus_index = self.shown.indexOf(line);
        } else if (self.source_problem) {
          self.shows_source = true;
        }
      },
      async waitFor(work) {
        self.update({work});
        await work.finally(
          () => self.work === work && self.update({work: null}),
        );
      },

      // Runs `edit`, and offers to put the form back as it was until its next edit.
      undoably(message, edit, afterUndo) {
        self.withdrawUndo();
        const before = getSnapshot(self);
        edit();
        const after = getSnapshot(self);
        const withdraw = offerUndo(message, () => {
          self.update({...before, last_paste: null});
          return afterUndo?.();
        });
        const stopWatching = onSnapshot(
          self,
          now => now === after || self.withdrawUndo(),
        );
        endOffer = () => [withdraw(), stopWatching()];
      },
      withdrawUndo() {
        endOffer?.();
        endOffer = null;
      },
    };
  });
