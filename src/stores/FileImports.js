import ceil from 'lodash/ceil';
import {types} from 'mobx-state-tree';
import {v7 as newId} from 'uuid';
import {addFile} from '../db/files';
import {keepFile, pickFile, removeFile} from '../device/files';
import {t} from '../locales/i18n';
import {LIMITS} from '../rules/limits';
import {change} from './changes';
import Notices from './Notices';

// Rounded up, so that a file just over the limit is not said to be at it.
const megabytes = bytes => ceil(bytes / 2 ** 20, 1);

const describeFailure = ({code, sizeBytes}) =>
  t([`files.importFailure.${code}`, 'files.importFailure.unknown'], {
    size: megabytes(sizeBytes),
    limit: megabytes(LIMITS.fileBytes),
  });

const RunningImport = types.model('RunningImport', {
  project_id: types.string,
  name: types.string,
  percent: 0,
});

// The files being copied in. A copy goes on when its screen is left.
const FileImports = types
  .model('FileImports', {running: types.map(RunningImport)})
  .views(self => ({
    runningIn: projectId =>
      [...self.running].filter(([, {project_id}]) => project_id === projectId),
  }))
  .actions(self => {
    async function keep(picked, details) {
      const id = newId();
      const {name, mimeType} = picked;
      self.begin(id, {project_id: details.projectId, name});
      try {
        const kept = await keepFile(picked, id, {
          onProgress: fraction => self.advance(id, fraction),
        });
        const file = {id, name, mimeType, ...kept, ...details};
        if (await change(tx => addFile(tx, file))) {
          return id;
        }
        // Bytes that no row owns also go at the next launch.
        await removeFile(kept.localPath).catch(() => {});
        return null;
      } finally {
        self.end(id);
      }
    }

    return {
      begin(id, running) {
        self.running.set(id, running);
      },
      advance(id, fraction) {
        self.running.get(id).percent = Math.floor(100 * fraction);
      },
      end(id) {
        self.running.delete(id);
      },

      // Call it straight from a tap, or a browser shows no picker. `details` is
      // `{projectId, kind, readerId, draftId}`. Resolves to the new file's id,
      // or to null if the user backed out or has been told why it failed.
      async pickAndKeep(details) {
        try {
          const picked = await pickFile();
          return picked && (await keep(picked, details));
        } catch (error) {
          Notices.showFailure(describeFailure(error));
          return null;
        }
      },
    };
  });

export default FileImports.create();
