import {useReducer} from 'react';
import {readAgreement} from '../../db/agreement';
import {giveDraft, readComparison} from '../../db/comparison';
import {readOpenNotesOfTag, readTagSummary} from '../../db/tag_summary';
import {t} from '../../locales/i18n';
import {change, readOnce} from '../changes';
import {useRead} from '../use_read';

// Gives the result, and what a card calls when it is drawn without its details:
// only the first cards have them until then.
function useCards(read, args) {
  const [isWhole, readWhole] = useReducer(() => true, false);
  return [useRead(read, {...args, isWhole}), readWhole];
}

// Both take a project's view, and follow its filters.
export const useAgreement = view => useCards(readAgreement, view.filtered);

export const useComparison = view =>
  useCards(readComparison, {...view.filtered, draftIds: view.compared_drafts});

export const giveDraftToFeedback = (projectId, draftId) =>
  change(tx => giveDraft(tx, projectId, draftId), {
    undo: count => t('comparison.draftGiven', {count}),
  });

export const useTagSummary = (query, options) =>
  useRead(readTagSummary, query, options);

export const loadOpenNotesOfTag = query => readOnce(readOpenNotesOfTag, query);
