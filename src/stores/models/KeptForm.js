import {flow, getEnv, getSnapshot, onSnapshot, types} from 'mobx-state-tree';
import {writeUnsaved} from '../../db/unsaved';
import {change} from '../changes';
import Database from '../Database';

// What every form builds on: its text is on disk from the first keystroke until
// Save or Discard. A form adds the views `is_dirty` and `first_fault`, which names
// the first field that can't be saved. With `was_deleted`, what it edits has been
// deleted since the text was left.
export const KeptForm = types
  .model('KeptForm', {original: types.frozen(null), was_deleted: false})
  .volatile(() => ({
    is_closed: false,
    has_tried_saving: false,
    is_left: false,
    keeping_failed: false,
    fault_to_show: null,
  }))
  .views(self => ({
    // An `Input`'s `onRevealed`.
    revealOf: field =>
      self.fault_to_show === field ? self.clearFault : undefined,
  }))
  .actions(self => {
    const {key, route} = getEnv(self);
    let isQueued = false;

    // Takes the text as it is when its turn comes, so fast typing queues one write.
    function keep() {
      if (isQueued) {
        return;
      }
      isQueued = true;
      Database.db
        .writeQuietly(tx => {
          isQueued = false;
          return writeUnsaved(
            tx,
            key,
            self.is_dirty ? {route, snapshot: getSnapshot(self)} : null,
          );
        })
        .then(
          () => self.setKeepingFailed(false),
          () => self.setKeepingFailed(true),
        );
    }

    // The kept copy goes in the same transaction, so nothing is saved twice.
    const close = flow(function* (job, options) {
      if (self.is_closed) {
        return null;
      }
      self.is_closed = true;
      const done = yield change(async tx => {
        await writeUnsaved(tx, key, null);
        return job(tx);
      }, options);
      self.is_closed = done !== null;
      if (!done) {
        keep();
      }
      return done;
    });

    return {
      afterCreate() {
        onSnapshot(self, () => self.is_closed || self.is_left || keep());
      },
      // Work that ends after its screen has gone must not overwrite the text
      // of a form that has opened since.
      setLeft(isLeft) {
        self.is_left = isLeft;
      },
      showFault(field) {
        self.has_tried_saving = true;
        self.fault_to_show = field;
      },
      clearFault() {
        self.fault_to_show = null;
      },
      setKeepingFailed(failed) {
        self.keeping_failed = failed;
      },
      // Resolves as `change` does, and to null if a field blocks it.
      async submit(job, options) {
        const fault = self.first_fault;
        self.showFault(fault);
        return fault ? null : close(job, options);
      },
      close,
      // Closes the form without saving it, after `job` if there is one.
      discard: (job = () => {}, options = {}) => close(job, options),
    };
  });
