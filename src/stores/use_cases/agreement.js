import {readAgreement} from '../../db/agreement';
import {readComparison} from '../../db/comparison';
import {useRead} from '../use_read';

// Both take a project's view, and follow its filters.
export const useAgreement = view => useRead(readAgreement, view.filtered);

export const useComparison = view =>
  useRead(readComparison, {...view.filtered, draftIds: view.compared_drafts});
