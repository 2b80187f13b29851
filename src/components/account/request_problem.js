import {t} from '../../locales/i18n';
import Notices from '../../stores/Notices';

export const describeProblem = code =>
  t([`request.${code}`, `failure.${code}`, 'request.unknown']);

// For an action that has no form to show its failure in.
export const showProblem = error =>
  Notices.showFailure(describeProblem(error.code));
