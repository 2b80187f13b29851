import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';
import {t} from '../../locales/i18n';
import {importSourceFile} from '../../stores/use_cases/feedback_form';
import {useFiles} from '../../stores/use_cases/files';
import IconButton from '../common/icon_button';
import Pill from '../common/pill';
import {shortName} from '../files/file_text';
import {pickFileOf} from '../files/pick_file';

// Import is not in the sheet, since a browser's picker needs the tap itself.
export default observer(function SourceFilePill({form}) {
  const files = useFiles(form.projectId) ?? [];
  const linked = files.find(file => file.id === form.fileId);
  const hasFiles = files.length > 0;
  const name = linked && shortName(linked);
  const importOne = () => importSourceFile(form);

  async function chooseOne() {
    const fileId = await pickFileOf(files, form.fileId);
    if (fileId !== undefined) {
      form.setDetails({fileId});
    }
  }

  return (
    <View style={styles.row}>
      <Pill
        icon="file"
        text={name ?? t('files.source')}
        label={`${t('files.source')}, ${name ?? t(hasFiles ? 'none.file' : 'files.import')}`}
        onPress={hasFiles ? chooseOne : importOne}
      />
      {hasFiles && (
        <IconButton
          icon="add"
          size={18}
          tone="accentText"
          label={t('files.importSource')}
          onPress={importOne}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexGrow: 1, flexBasis: 130, minWidth: 0},
});
