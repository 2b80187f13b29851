import {readCatalog} from '../../db/catalog';
import {makeDraftCurrent} from '../../db/drafts';
import {t} from '../../locales/i18n';
import {change, readOnce} from '../../stores/changes';
import {confirm} from '../sheets/prompts';

// A project's first draft is current by itself, so that one is not asked about.
export async function offerAsCurrent(projectId, draftId) {
  const {draft: drafts} = await readOnce(readCatalog, {projectId});
  const {name, isCurrent} = drafts.find(draft => draft.id === draftId);
  const isWanted =
    !isCurrent &&
    (await confirm({
      title: t('outline.offerTitle', {name}),
      message: t('outline.offerMessage'),
      action: t('outline.makeCurrent'),
      closeTitle: t('outline.notNow'),
      kind: 'primary',
    }));
  if (isWanted) {
    await change(tx => makeDraftCurrent(tx, projectId, draftId));
  }
}
