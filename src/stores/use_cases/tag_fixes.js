import {readCatalog} from '../../db/catalog';
import {readFix, readFixes, saveFix} from '../../db/fixes';
import {t} from '../../locales/i18n';
import {cleanText} from '../../rules/text';
import {readOnce} from '../changes';
import {FixForm} from '../models/FixForm';
import {useForm} from '../use_form';

export const loadFixes = (scope, tag) =>
  readOnce(
    async tx =>
      (await readFixes(tx, await readCatalog(tx, scope))).get(tag) ?? [],
  );

// The route keeps the tag's row, so unsaved text is found again after a rename.
// `draftId` is that of an earlier fix.
export const useFixForm = ({rowId, draftId}, params) =>
  useForm(
    FixForm,
    ['fix', rowId, draftId].filter(Boolean).join(':'),
    async tx => ({original: await readFix(tx, {rowId, draftId})}),
    {...params, tag: rowId, fixRowId: rowId, fixDraftId: draftId},
  );

export const submitFix = form =>
  form.submit(tx => saveFix(tx, form.original, cleanText(form.text)), {
    undo: t('tags.fix.saved'),
  });
