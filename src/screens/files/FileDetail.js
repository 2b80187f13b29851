import GroupHeading from '../../components/cells/group_heading';
import MoreButton from '../../components/cells/more_button';
import EmptyState from '../../components/common/empty_state';
import {fileActions} from '../../components/files/file_actions';
import FileProperties from '../../components/files/file_properties';
import HeaderOptions from '../../components/header/header_options';
import NotesBelow from '../../components/notes/notes_below';
import {t} from '../../locales/i18n';
import {useFile} from '../../stores/use_cases/files';

export default function FileDetail({navigation, route}) {
  const {projectId, fileId} = route.params;
  const file = useFile(fileId);
  return (
    <>
      <HeaderOptions>
        {file && (
          <MoreButton
            name={file.name}
            actions={fileActions(file, navigation.goBack)}
          />
        )}
      </HeaderOptions>
      {file === null ? (
        <EmptyState icon="file" textKey="files.gone" />
      ) : (
        <NotesBelow
          projectId={projectId}
          within={{fileId}}
          ifNone={t('files.howToLink')}>
          {file && <FileProperties file={file} />}
          <GroupHeading title={t('files.linked', {count: file?.notes ?? 0})} />
        </NotesBelow>
      )}
    </>
  );
}
