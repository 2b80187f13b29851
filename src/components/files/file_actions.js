import {t} from '../../locales/i18n';
import {FILE_KINDS, NAME_FIELDS} from '../../rules/tables';
import {
  removeFile,
  setFileFields,
  setFileName,
} from '../../stores/use_cases/files';
import {menuAction} from '../cells/menu_action';
import {askForText} from '../sheets/prompts';

const rename = file =>
  askForText({
    title: t('files.renameTitle'),
    label: t('files.name'),
    ...NAME_FIELDS.file,
    initial: file.name,
    onSave: name => setFileName(file, name),
  });

export function fileActions(file, onDeleted) {
  const kind = FILE_KINDS.find(other => other !== file.kind);
  return [
    menuAction('action.rename', 'edit', () => rename(file)),
    menuAction(`files.moveTo.${kind}`, 'moveTo', () =>
      setFileFields(file.id, {kind}),
    ),
    menuAction(
      'action.delete',
      'delete',
      async () => (await removeFile(file)) && onDeleted?.(),
    ),
  ];
}
