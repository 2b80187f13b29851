import {useRef} from 'react';
import * as z from 'zod';
import {useRequest} from '../../components/account/request_problem';
import {useTypedFields} from '../../components/account/use_typed_fields';
import AppText from '../../components/common/app_text';
import Button from '../../components/common/button';
import Field from '../../components/common/field';
import Page from '../../components/common/page';
import ProblemText from '../../components/common/problem_text';
import {showToast} from '../../device/toast';
import {t} from '../../locales/i18n';
import {password as passwordRule} from '../../rules/fields';
import Account from '../../stores/Account';

// Only the server's operator can undo a slip, so the new one is typed twice.
const PASSWORDS = z
  .object({
    password: passwordRule,
    newPassword: passwordRule,
    repeated: z.string(),
  })
  .refine(({newPassword, repeated}) => newPassword === repeated, {
    path: ['repeated'],
    params: {reason: 'not_repeated'},
  });

const SECRET = {secureTextEntry: true, autoCapitalize: 'none'};

export default function ChangePassword({navigation}) {
  const newInput = useRef(null);
  const repeatedInput = useRef(null);
  const fields = useTypedFields(PASSWORDS, {
    password: '',
    newPassword: '',
    repeated: '',
  });

  const {send, isPending, problem} = useRequest(
    async ({password, newPassword}) => {
      await Account.changePassword({password, newPassword});
      showToast(t('password.changed'));
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    },
  );
  const submit = () => fields.check() && !isPending && send(fields.typed);

  return (
    <Page>
      <Field
        label={t('password.current')}
        {...fields.bind('password')}
        {...SECRET}
        autoComplete="current-password"
        enterKeyHint="next"
        onReturn={() => newInput.current.focus()}
      />
      <Field
        ref={newInput}
        label={t('password.new')}
        {...fields.bind('newPassword')}
        {...SECRET}
        autoComplete="new-password"
        enterKeyHint="next"
        onReturn={() => repeatedInput.current.focus()}
      />
      <Field
        ref={repeatedInput}
        label={t('password.repeated')}
        {...fields.bind('repeated')}
        {...SECRET}
        autoComplete="new-password"
        enterKeyHint="go"
        onReturn={submit}
      />
      <ProblemText problem={problem} />
      <Button
        title={t('password.change')}
        disabled={isPending}
        onPress={submit}
      />
      <AppText type="detail" tone="muted">
        {t('password.otherDevices')}
      </AppText>
      <AppText type="detail" tone="muted">
        {t('password.forgotten')}
      </AppText>
    </Page>
  );
}
