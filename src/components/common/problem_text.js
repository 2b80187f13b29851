import {t} from '../../locales/i18n';
import AppText from './app_text';
import {useAnnouncement} from './use_announcement';

// `problem` is a broken field rule, or `{message}` for anything else.
export default function ProblemText({problem, style}) {
  const message =
    problem && (problem.message ?? t(`problem.${problem.reason}`, problem));
  // By reason, or a count that changes would be read out on every keystroke.
  useAnnouncement(message, problem?.reason ?? message);
  return (
    message && (
      <AppText role="alert" type="detail" tone="danger" style={style}>
        {message}
      </AppText>
    )
  );
}
