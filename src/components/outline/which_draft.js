import {nextNumber} from '../../intake/renumber';
import {t} from '../../locales/i18n';
import {hasSection} from '../../rules/outline';
import {nameKey} from '../../rules/text';
import {
  cutEntry,
  loadCurrentDraft,
  setCurrentDraft,
} from '../../stores/use_cases/outline';
import {loadCatalog} from '../../stores/use_cases/catalog';
import {outlineOf} from '../../wording/outline';
import {ask, confirm} from '../sheets/prompts';

export function suggestDraftName(drafts) {
  const names = drafts.map(({name}) => name);
  const taken = new Set(names.map(nameKey));
  const nameFrom = number => {
    const name = t('outline.draft.suggested', {number});
    return taken.has(nameKey(name)) ? nameFrom(number + 1) : name;
  };
  return nameFrom(nextNumber(names));
}

// It has no id if it is yet to be added.
const draftAfter = ({number, projectId}, drafts) =>
  drafts[number] ?? {projectId, name: suggestDraftName(drafts)};

// Which draft a change to the outline belongs to. Resolves to the `outline` to
// change, unless the writer backs out, and to the `next` draft if it starts that.
// An answer of "correct" holds for this visit only: the next may be a revision.
export async function askWhichDraft(projectId, visit) {
  const {catalog, current, hasFeedback} = await loadCurrentDraft(projectId);
  if (!hasFeedback || visit.correctedId === current.id) {
    return {outline: outlineOf(catalog)};
  }
  const next = draftAfter(current, catalog.draft);
  const names = {current: current.name, next: next.name};
  const answer = await ask({
    title: t('outline.asking.title'),
    message: t('outline.asking.message', names),
    choices: [
      {id: 'next', title: t('outline.asking.next', names)},
      {
        id: 'current',
        title: t('outline.asking.current', names),
        kind: 'secondary',
      },
    ],
  });
  if (answer === 'current') {
    visit.correctedId = current.id;
    return {outline: outlineOf(catalog)};
  }
  return answer ? {next, outline: outlineOf(catalog, next.id)} : {};
}

// A section can't be cut from a draft that readers saw, or from its own first.
export async function askToCut(section) {
  const {catalog, current, hasFeedback} = await loadCurrentDraft(
    section.projectId,
  );
  const previous = catalog.draft[current.number - 2];
  const draft =
    !hasFeedback && previous && hasSection(section, previous)
      ? current
      : draftAfter(current, catalog.draft);
  const names = {name: section.name, draft: draft.name};
  const isWanted = await confirm({
    title: t('outline.cutTitle', names),
    message: t(
      draft.isCurrent ? 'outline.cutMessage' : 'outline.cutStarts',
      names,
    ),
    action: t('outline.cutAction'),
    kind: 'primary',
  });
  return isWanted && cutEntry(section, draft);
}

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
