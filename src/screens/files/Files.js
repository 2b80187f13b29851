import {useNavigation} from '@react-navigation/native';
import MenuRow from '../../components/cells/menu_row';
import GrowingList from '../../components/common/growing_list';
import {fileActions} from '../../components/files/file_actions';
import {describeFile, shortName} from '../../components/files/file_text';
import {t} from '../../locales/i18n';
import {FILE_KINDS} from '../../rules/tables';
import FileImports from '../../stores/FileImports';
import {useFiles} from '../../stores/use_cases/files';
import {ownName} from '../../wording/entry_name';

export default function Files({view: {project_id: projectId}}) {
  const navigation = useNavigation();
  const files = useFiles(projectId);
  const open = fileId => navigation.navigate('FileDetail', {projectId, fileId});

  // A new file opens to be given its kind, reader and draft, unless the user
  // has moved on while it was copied.
  async function importOne() {
    const fileId = await FileImports.pickAndKeep({projectId, kind: 'original'});
    if (fileId && navigation.isFocused()) {
      open(fileId);
    }
  }

  return (
    files && (
      <GrowingList
        add={{title: t('files.import'), onPress: importOne}}
        empty={{icon: 'file', textKey: 'files.empty'}}
        groups={FILE_KINDS.map(kind => ({
          title: t(`files.kinds.${kind}`),
          items: files.filter(file => file.kind === kind),
        }))}
        renderRow={file => (
          <MenuRow
            id={file.id}
            icon={file.kind === 'feedback' ? 'source' : 'file'}
            name={ownName(file)}
            title={shortName(file)}
            detail={describeFile(file)}
            actions={fileActions(file)}
            onPress={() => open(file.id)}
          />
        )}
      />
    )
  );
}
