import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';
import uniq from 'lodash/uniq';
import {untracked} from 'mobx';
import {getSnapshot, onSnapshot, types} from 'mobx-state-tree';
import {t} from '../../locales/i18n';
import {LIMITS} from '../../rules/limits';
import Notices from '../Notices';
import {FeedbackLine} from './FeedbackLine';
import {KeptForm} from './KeptForm';

export function refuse(message, limit) {
  Notices.showFailure(t(message, {limit}));
  return false;
}

export const refuseLines = () =>
  refuse('feedback.tooManyLines', LIMITS.feedbackLines);

// The first line of each run, with the run's length.
function findRuns(lines, belongsWith) {
  const runs = new Map();
  let first;
  for (const line of lines) {
    first = belongsWith(line, first) ? first : line;
    runs.set(first, (runs.get(first) ?? 0) + 1);
  }
  return runs;
}

// The feedback form's list. A line that is set aside keeps its place in `lines`,
// so that it comes back where it was.
export const FeedbackLines = KeptForm.named('FeedbackLines')
  .props({
    sectionId: types.maybeNull(types.string),
    lines: types.array(FeedbackLine),
  })
  .volatile(() => ({focus_index: 0, shows_aside: false}))
  .views(self => ({
    get shown() {
      return self.lines.filter(line => !line.aside);
    },
    get set_aside() {
      return self.lines.filter(line => line.aside);
    },
    get written() {
      return self.shown.filter(line => !line.is_blank);
    },
    // A heart or a priority says that a line is no chatter, as a tag does.
    get unmarked() {
      return self.written.filter(line => !line.is_marked);
    },
    get faulty_lines() {
      return self.shown.filter(line => line.faulty_field);
    },
    get runs() {
      return findRuns(self.shown, (line, first) => line.isInRunWith(first));
    },
    // Neighbours that hint at one section are offered it once.
    get hint_runs() {
      return findRuns(
        self.shown,
        (line, first) =>
          line.isInRunWith(first) && line.hinted_id === first.hinted_id,
      );
    },
    get missing_headings() {
      return uniq(self.shown.map(line => line.heading)).filter(Boolean);
    },
    // What suggestions learn from. Typing alone does not make them learn again.
    get examples() {
      return self.shown
        .filter(line => line.tags.length > 0)
        .map(line => ({
          text: untracked(() => line.summary),
          sectionId: line.sectionId,
          tags: line.tags,
        }));
    },
    neighbourOf: (line, step) => self.shown[self.shown.indexOf(line) + step],
    hasRoomFor: count => self.shown.length + count <= LIMITS.feedbackLines,
  }))
  .actions(self => {
    let offer = null;

    // There is always a line to type in.
    function tidy() {
      if (self.shown.length === 0) {
        self.lines.push({sectionId: self.sectionId});
      }
    }

    function putAside(lines, reason, message) {
      const keys = new Set(lines.map(line => line.key));
      self.activate(null);
      lines.forEach(line => line.update({aside: reason}));
      tidy();
      self.offerUndo(message, () =>
        self.bringBack(self.set_aside.filter(line => keys.has(line.key))),
      );
    }

    return {
      afterCreate: tidy,
      update(changes) {
        Object.assign(self, changes);
      },

      offerUndo(message, takeBack) {
        const undo = () => {
          self.withdrawUndo();
          takeBack();
        };
        self.withdrawUndo();
        offer = {undo};
        Notices.offerUndo(message, undo);
      },
      withdrawUndo() {
        offer?.stopWatching?.();
        if (offer && Notices.undo === offer.undo) {
          Notices.withdrawUndo();
        }
        offer = null;
      },
      // Runs `edit`, and offers to put back the fields that it changed. The
      // offer ends when the lines are next edited, since it would undo that too.
      undoably(message, edit, afterUndo) {
        const before = getSnapshot(self);
        edit();
        tidy();
        const after = getSnapshot(self);
        const changed = Object.keys(after).filter(
          field => after[field] !== before[field],
        );
        self.offerUndo(message, () => {
          self.update(pick(before, changed));
          afterUndo?.();
        });
        const watched = [...changed, 'lines'];
        offer.stopWatching = onSnapshot(
          self,
          now =>
            isEqual(pick(now, watched), pick(after, watched)) ||
            self.withdrawUndo(),
        );
      },

      // The line being worked on, or none, is the one that shows all its controls.
      activate(line) {
        for (const other of self.lines) {
          if (other !== line && (other.is_active || other.typed_tag !== '')) {
            other.finishTagging();
            other.update({is_active: false});
          }
        }
        line?.update({is_active: true});
      },
      focus(line) {
        self.activate(line);
        self.update({
          focus_index: self.shown.indexOf(line),
          shows_aside: false,
        });
        line.update({wants_focus: true});
      },

      // Return splits a line at the cursor. At either end it goes on to the
      // blank line below, and makes one if there is none.
      continueAfter(line, cursor = 0) {
        if (line.is_blank) {
          return self.focus(line);
        }
        const head = line.summary.slice(0, cursor).trimEnd();
        const tail = head && line.summary.slice(cursor).trimStart();
        if (tail || !self.neighbourOf(line, 1)?.is_blank) {
          if (!self.hasRoomFor(1)) {
            return refuseLines();
          }
          self.lines.splice(self.lines.indexOf(line) + 1, 0, {
            ...line.place,
            summary: tail,
          });
        }
        if (tail) {
          line.update({summary: head});
        }
        self.focus(self.neighbourOf(line, 1));
      },
      joinWithAbove(line) {
        const above = self.neighbourOf(line, -1);
        self.undoably(t('feedback.line.joined'), () => {
          above.absorb(line);
          self.lines.remove(line);
          self.activate(above);
        });
      },

      remove(line) {
        if (line.is_blank) {
          self.lines.remove(line);
          tidy();
        } else {
          putAside([line], 'removed', t('feedback.line.removed', {count: 1}));
        }
      },
      removeUnmarked() {
        const lines = self.unmarked;
        putAside(
          lines,
          'untagged',
          t('feedback.line.removed', {count: lines.length}),
        );
      },
      bringBack(lines) {
        if (!self.hasRoomFor(lines.length)) {
          return refuseLines();
        }
        const [first, second] = self.shown;
        lines.forEach(line => line.update({aside: ''}));
        if (lines.length > 0 && !second && first.is_blank && !first.is_marked) {
          self.lines.remove(first);
        }
      },

      // The finger goes from a chip to the next line's, so those hold still.
      tapTag(line, name, isOn) {
        const next = self.neighbourOf(line, 1);
        self.releaseSuggestions();
        next?.update({holds_suggestions: true});
        line.setTag(name, isOn);
      },
      releaseSuggestions() {
        self.lines.forEach(
          line =>
            line.holds_suggestions && line.update({holds_suggestions: false}),
        );
      },

      // The lines that have the feedback's section go along with it.
      setSection(sectionId) {
        self.lines
          .filter(line =>
            line.isInRunWith({sectionId: self.sectionId, heading: ''}),
          )
          .forEach(line => line.update({sectionId}));
        self.sectionId = sectionId;
      },
      // Moves `count` lines from `first` on, with what is set aside among them.
      moveLines(first, count, sectionId) {
        const {place} = first;
        const next = self.neighbourOf(first, count);
        const end = next
          ? self.lines.indexOf(next) + Number(next.is_blank)
          : undefined;
        self.lines
          .slice(self.lines.indexOf(first), end)
          .filter(line => line.isInRunWith(place))
          .forEach(line =>
            line.update({sectionId, heading: '', hinted_id: null}),
          );
        // Left behind, the feedback would claim that section was read without comment.
        if (
          self.sectionId !== null &&
          self.sectionId === place.sectionId &&
          !self.shown.some(line => line.sectionId === self.sectionId)
        ) {
          self.sectionId = sectionId;
        }
      },
      // `sectionIds` maps headings to the sections that now stand for them.
      fileUnder(sectionIds) {
        const ids = new Map(Object.entries(sectionIds));
        self.lines
          .filter(line => ids.has(line.heading))
          .forEach(line =>
            line.update({sectionId: ids.get(line.heading), heading: ''}),
          );
      },
    };
  });
