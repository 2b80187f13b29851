import {useState} from 'react';
import {readFile} from '../../db/files';
import {openFile} from '../../device/files';
import {t} from '../../locales/i18n';
import Notices from '../../stores/Notices';
import Sync from '../../stores/Sync';
import {useRead} from '../../stores/use_read';
import Button from '../common/button';

// The file is read ahead of the tap: a browser opens a tab only during one.
export default function OpenFileButton({fileId, title}) {
  const file = useRead(readFile, {fileId});
  const [isDownloading, setIsDownloading] = useState(false);

  async function download() {
    setIsDownloading(true);
    try {
      return await Sync.fetchFile(file.id);
    } finally {
      setIsDownloading(false);
    }
  }

  const downloadAndOpen = async () =>
    openFile({...file, localPath: await download()});

  // The system can clear the bytes of a file that has a `localPath`.
  const openKept = () =>
    openFile(file).catch(error =>
      error.code === 'missing_file' ? downloadAndOpen() : Promise.reject(error),
    );

  async function open() {
    // An earlier failure goes; an offer to undo stays.
    Notices.clearFailure();
    try {
      await (file.localPath ? openKept() : downloadAndOpen());
    } catch ({code}) {
      Notices.showFailure(
        t([`files.openFailure.${code}`, 'files.openFailure.unknown']),
      );
    }
  }

  return (
    file && (
      <Button
        kind="secondary"
        icon="file"
        title={
          isDownloading
            ? t('files.downloading')
            : (title ?? t('files.openSource'))
        }
        disabled={isDownloading}
        onPress={open}
      />
    )
  );
}
