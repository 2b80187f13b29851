import {useMemo} from 'react';
import {readTagExamples} from '../../db/tag_examples';
import {createSuggester} from '../../intake/suggestions/suggester';
import {useRead} from '../use_read';

// A project's suggester, or undefined while it loads. It also learns from
// the `unsaved` examples, whenever they change.
export function useSuggester(scope, unsaved, options) {
  const stored = useRead(readTagExamples, scope, options);
  const including = useMemo(() => stored && createSuggester(stored), [stored]);
  return useMemo(() => including?.(unsaved), [including, unsaved]);
}
