import {useMutation} from '@tanstack/react-query';
import {t} from '../../locales/i18n';
import Notices from '../../stores/Notices';
import {reportUnexpected} from '../../stores/unexpected_errors';

export const describeProblem = code =>
  t([`request.${code}`, `failure.${code}`, 'request.unknown']);

// For an action that has no form to show its failure in.
export function showProblem(error) {
  reportUnexpected(error);
  Notices.showFailure(describeProblem(error.code));
}

// For a form's request. `problem` is its failure, ready for ProblemText.
export function useRequest(mutationFn) {
  const {mutate, isPending, data, error} = useMutation({
    mutationFn,
    onError: reportUnexpected,
    // The cache would hold on to a password.
    gcTime: 0,
  });
  const problem = error && {message: describeProblem(error.code)};
  return {send: mutate, isPending, data, problem};
}
