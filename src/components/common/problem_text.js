import {t} from 'i18next';
import AppText from './app_text';

// `problem` is a broken field rule, or `{message}` for anything else.
export default function ProblemText({problem, style}) {
  return (
    problem && (
      <AppText role="alert" type="detail" tone="danger" style={style}>
        {problem.message ?? t(`problem.${problem.reason}`, problem)}
      </AppText>
    )
  );
}
