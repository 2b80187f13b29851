import {readAgreement} from '../../db/agreement';
import {giveDraft, readComparison} from '../../db/comparison';
import {readOpenNotesOfTag, readTagSummary} from '../../db/tag_summary';
import {t} from '../../locales/i18n';
import {change, readOnce} from '../changes';
import {useRead} from '../use_read';

// Both take a project's view, and follow its filters.
export const useAgreement = view => useRead(readAgreement, view.filtered);

export const useComparison = view =>
  useRead(readComparison, {...view.filtered, draftIds: view.compared_drafts});

export const giveDraftToFeedback = (projectId, draftId) =>
  change(tx => giveDraft(tx, projectId, draftId), {
    undo: count => t('comparison.draftGiven', {count}),
  });

export const useTagSummary = (query, options) =>
  useRead(readTagSummary, query, options);

export const loadOpenNotesOfTag = query => readOnce(readOpenNotesOfTag, query);
