import {readFiles} from '../../db/files';
import {t} from '../../locales/i18n';
import {NONE} from '../../rules/filters';
import FileImports from '../../stores/FileImports';
import {useRead} from '../../stores/use_read';
import LinkRow from '../cells/link_row';
import Row from '../cells/row';
import IconButton from '../common/icon_button';
import {choose} from '../sheets/prompts';
import {describeFile, shortName} from './file_text';
import ImportProgress from './import_progress';

// Links a feedback or a note to one of the project's files, or to a new one.
// Import is not in the sheet, since a browser's picker needs the tap itself.
export default function FileLinkRow({fileId, onChange, ...origin}) {
  const {projectId} = origin;
  const files = useRead(readFiles, {projectId}) ?? [];
  const linked = files.find(file => file.id === fileId);

  async function importOne() {
    const id = await FileImports.pickAndKeep({...origin, kind: 'feedback'});
    if (id) {
      onChange(id);
    }
  }

  async function chooseOne() {
    const options = files.map(file => ({
      id: file.id,
      title: file.name,
      detail: describeFile(file),
    }));
    const id = await choose({
      title: t('files.choose'),
      options: [...options, {id: NONE, title: t('files.none')}],
      chosen: linked?.id ?? NONE,
    });
    if (id) {
      onChange(id === NONE ? null : id);
    }
  }

  const row = {icon: 'file', title: t('files.source')};
  return (
    <>
      {files.length === 0 ? (
        <LinkRow {...row} value={t('files.import')} onPress={importOne} />
      ) : (
        <Row
          {...row}
          value={linked ? shortName(linked) : t('files.none')}
          onPress={chooseOne}>
          <IconButton
            icon="add"
            tone="accentText"
            label={t('files.importSource')}
            onPress={importOne}
          />
        </Row>
      )}
      <ImportProgress projectId={projectId} />
    </>
  );
}
