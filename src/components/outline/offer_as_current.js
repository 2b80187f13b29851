import {t} from '../../locales/i18n';
import {loadCatalog} from '../../stores/use_cases/catalog';
import {setCurrentDraft} from '../../stores/use_cases/outline';
import {confirm} from '../sheets/prompts';

// A project's first draft is current by itself, so that one is not asked about.
export async function offerAsCurrent(projectId, draftId) {
  const {draft: drafts} = await loadCatalog({projectId});
  const draft = drafts.find(({id}) => id === draftId);
  const isWanted =
    !draft.isCurrent &&
    (await confirm({
      title: t('outline.offerTitle', {name: draft.name}),
      message: t('outline.offerMessage'),
      action: t('outline.makeCurrent'),
      closeTitle: t('outline.notNow'),
      kind: 'primary',
    }));
  return isWanted && setCurrentDraft(draft);
}
