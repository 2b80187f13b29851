import {readFix, readFixes, saveFix} from '../../db/tag_fixes';
import {t} from '../../locales/i18n';
import {cleanText} from '../../rules/text';
import {readOnce} from '../changes';
import {FixForm} from '../models/FixForm';
import {useForm} from '../use_form';
import {useRead} from '../use_read';

export const useFixes = (scope, tag) => useRead(readFixes, {...scope, tag});

export const loadFixes = (scope, tag) => readOnce(readFixes, {...scope, tag});

// The route keeps the row, so unsaved text is found again after a rename.
export const useFixForm = (rowId, params) =>
  useForm(
    FixForm,
    `fix:${rowId}`,
    async tx => ({original: await readFix(tx, {rowId})}),
    {...params, fixRowId: rowId},
  );

export const submitFix = form =>
  form.submit(tx => saveFix(tx, form.original.rows, cleanText(form.text)), {
    undo: t('tags.fix.saved'),
  });
