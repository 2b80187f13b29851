import {deleteFile, renameFile, updateFile} from '../../db/files';
import {t} from '../../locales/i18n';
import {FILE_KINDS, NAME_FIELDS} from '../../rules/tables';
import {change} from '../../stores/changes';
import {askForText} from '../sheets/prompts';

export const saveFile = (file, fields) =>
  change(tx => updateFile(tx, file.id, fields));

const rename = file =>
  askForText({
    title: t('files.renameTitle'),
    label: t('files.name'),
    ...NAME_FIELDS.file,
    initial: file.name,
    onSave: name => change(tx => renameFile(tx, file, name)),
  });

const remove = ({id, notes}) =>
  change(tx => deleteFile(tx, id), {undo: t('files.deleted', {count: notes})});

export function fileActions(file, onDeleted) {
  const kind = FILE_KINDS.find(other => other !== file.kind);
  return [
    {title: t('action.rename'), icon: 'edit', onPress: () => rename(file)},
    {
      title: t('files.moveTo', {kind: t(`files.kinds.${kind}`)}),
      icon: 'moveTo',
      onPress: () => saveFile(file, {kind}),
    },
    {
      title: t('action.delete'),
      icon: 'delete',
      isDestructive: true,
      onPress: async () => (await remove(file)) && onDeleted?.(),
    },
  ];
}
