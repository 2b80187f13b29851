import {t} from '../../locales/i18n';
import FileImports from '../../stores/FileImports';
import {useFiles} from '../../stores/use_cases/files';
import LinkRow from '../cells/link_row';
import Row from '../cells/row';
import IconButton from '../common/icon_button';
import {shortName} from './file_text';
import {pickFileOf} from './pick_file';

// Links a feedback or a note to one of the project's files, or to a new one.
export default function FileLinkRow({fileId, onChange, ...origin}) {
  const files = useFiles(origin.projectId) ?? [];
  const linked = files.find(file => file.id === fileId);

  async function importOne() {
    const id = await FileImports.pickAndKeep({...origin, kind: 'feedback'});
    if (id) {
      onChange(id);
    }
  }

  async function chooseOne() {
    const id = await pickFileOf(files, fileId);
    if (id !== undefined) {
      onChange(id);
    }
  }

  const row = {icon: 'file', title: t('files.source')};
  return files.length === 0 ? (
    <LinkRow {...row} value={t('files.import')} onPress={importOne} />
  ) : (
    <Row
      {...row}
      value={linked ? shortName(linked) : t('none.file')}
      onPress={chooseOne}>
      <IconButton
        icon="add"
        tone="accentText"
        label={t('files.importSource')}
        onPress={importOne}
      />
    </Row>
  );
}
