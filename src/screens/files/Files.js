import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import Button from '../../components/common/button';
import EmptyState from '../../components/common/empty_state';
import FloatingButton from '../../components/common/floating_button';
import FileRow from '../../components/files/file_row';
import GroupedList from '../../components/common/grouped_list';
import ImportProgress from '../../components/files/import_progress';
import {t} from '../../locales/i18n';
import {FILE_KINDS} from '../../rules/tables';
import FileImports from '../../stores/FileImports';
import {useFiles} from '../../stores/use_cases/files';
import {COLUMN, GUTTER} from '../../theme/metrics';

export default function Files({view}) {
  const navigation = useNavigation();
  const projectId = view.project_id;
  const files = useFiles(projectId);
  if (!files) {
    return null;
  }

  // A new file opens to be given its kind, reader and draft, unless the user
  // has moved on while it was copied.
  async function importOne() {
    const fileId = await FileImports.pickAndKeep({projectId, kind: 'original'});
    if (fileId && navigation.isFocused()) {
      navigation.navigate('FileDetail', {projectId, fileId});
    }
  }

  const button = {title: t('files.import'), onPress: importOne};
  const groups = FILE_KINDS.map(kind => ({
    title: t(`files.kinds.${kind}`),
    items: files.filter(file => file.kind === kind),
  }));
  return (
    <>
      <ImportProgress projectId={projectId} style={styles.progress} />
      {files.length === 0 ? (
        <EmptyState
          icon="file"
          title={t('files.emptyTitle')}
          message={t('files.emptyMessage')}>
          <Button icon="add" {...button} />
        </EmptyState>
      ) : (
        <>
          <FloatingButton {...button} />
          <GroupedList
            groups={groups}
            renderRow={file => <FileRow file={file} />}
          />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  progress: {...COLUMN, paddingHorizontal: GUTTER},
});
