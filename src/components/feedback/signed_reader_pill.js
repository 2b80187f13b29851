import {observer} from 'mobx-react';
import {signedReader} from '../../intake/signed_reader';
import {t} from '../../locales/i18n';
import {takeSignedReader} from '../../stores/use_cases/feedback_intake';
import {fieldProblem} from '../../wording/field_problem';
import Pill from '../common/pill';

// Until a reader is chosen, offers whoever signed the pasted message.
export default observer(function SignedReaderPill({form, readers}) {
  const name = form.readerId ? '' : form.signed_by;
  const reader =
    name !== '' &&
    !fieldProblem('readers', 'name', name) &&
    signedReader(name, readers);
  return (
    reader && (
      <Pill
        actsOnce
        icon="reader"
        text={t('feedback.signedBy', {name: reader.name})}
        onPress={() => takeSignedReader(form, reader)}
      />
    )
  );
});
