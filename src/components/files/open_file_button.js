import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {keepingExtension} from '../../device/file_names';
import {openFile} from '../../device/files';
import {t} from '../../locales/i18n';
import Notices from '../../stores/Notices';
import Sync from '../../stores/Sync';
import {reportUnexpected} from '../../stores/unexpected_errors';
import {restoreFromFile} from '../../stores/use_cases/backup';
import {useFile} from '../../stores/use_cases/files';
import Button from '../common/button';
import {confirm} from '../sheets/prompts';

const RESTORE = {key: 'backup.restore.action', run: restoreFromFile};

// The failures that the user can do something about from here.
const REMEDIES = {
  file_lost: RESTORE,
  file_never_here: RESTORE,
  file_needs_sign_in: {
    key: 'signIn.title',
    run: navigation => navigation.navigate('SignIn'),
  },
};

async function explain({code}, navigation) {
  const message = t([`files.openFailure.${code}`, 'files.openFailure.unknown']);
  const remedy = REMEDIES[code];
  if (!remedy) {
    Notices.showFailure(message);
    return;
  }
  const isWanted = await confirm({
    title: t('files.notHere'),
    message,
    action: t(remedy.key),
    kind: 'primary',
  });
  if (isWanted) {
    await remedy.run(navigation);
  }
}

// The file is read ahead of the tap: a browser opens a tab only during one.
export default function OpenFileButton({fileId, title}) {
  const navigation = useNavigation();
  const file = useFile(fileId);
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
    openFile({...file, name: keepingExtension(file, file.name)}).catch(error =>
      error.code === 'missing_file' ? downloadAndOpen() : Promise.reject(error),
    );

  async function open() {
    // An earlier failure goes; an offer to undo stays.
    Notices.clearFailure();
    try {
      await (file.localPath ? openKept() : downloadAndOpen());
    } catch (error) {
      reportUnexpected(error);
      await explain(error, navigation);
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
