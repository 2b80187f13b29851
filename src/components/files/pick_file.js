import {t} from '../../locales/i18n';
import {NONE} from '../../rules/filters';
import {choose} from '../sheets/prompts';
import {describeFile, shortName} from './file_text';

// Resolves to a file's id, to null for none, and to undefined if the user backs
// out. Import is not in the sheet, since a browser's picker needs the tap itself.
export async function pickFileOf(files, linkedId) {
  const options = files.map(file => ({
    id: file.id,
    title: shortName(file),
    detail: describeFile(file),
  }));
  const id = await choose({
    title: t('files.choose'),
    options: [...options, {id: NONE, title: t('none.file')}],
    chosen: files.some(file => file.id === linkedId) ? linkedId : NONE,
  });
  return id === NONE ? null : id;
}
