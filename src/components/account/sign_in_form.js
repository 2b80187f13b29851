import {useRef} from 'react';
import {settings} from '../../device/settings';
import {requestIdentity} from '../../device/sign_in';
import {showToast} from '../../device/toast';
import {t} from '../../locales/i18n';
import {credentials} from '../../rules/fields';
import Account from '../../stores/Account';
import AppText from '../common/app_text';
import Button from '../common/button';
import Field from '../common/field';
import ProblemText from '../common/problem_text';
import {askAboutData} from './questions';
import {showProblem, useRequest} from './request_problem';
import {useTypedFields} from './use_typed_fields';

// `kind` is that of its main button.
export default function SignInForm({kind, onSignedIn}) {
  const passwordInput = useRef(null);
  const fields = useTypedFields(credentials, {
    email: Account.expired_user?.email ?? '',
    password: '',
  });

  const {send, isPending, problem} = useRequest(async ({route, body}) => {
    // A platform's sign-in gives no body if the user backs out of it.
    if (!(await body)) {
      return;
    }
    await Account.signIn(route, await body);
    if (Account.must_choose) {
      await askAboutData().catch(showProblem);
    }
    if (Account.user) {
      onSignedIn();
    } else {
      // The device is shared, so the password must not wait for the next user.
      fields.reset();
      showToast(t('owner.cancelled'));
    }
  });

  function submit(route) {
    if (fields.check() && !isPending) {
      send({route, body: credentials.parse(fields.typed)});
    }
  }

  return (
    <>
      <Field
        label={t('signIn.email')}
        {...fields.bind('email')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        onReturn={() => passwordInput.current.focus()}
      />
      <Field
        ref={passwordInput}
        label={t('signIn.password')}
        {...fields.bind('password')}
        secureTextEntry
        autoComplete="current-password"
        autoCapitalize="none"
        enterKeyHint="go"
        onReturn={() => submit('login')}
      />
      <ProblemText problem={problem} />
      <Button
        kind={kind}
        title={t('signIn.title')}
        disabled={isPending}
        onPress={() => submit('login')}
      />
      <Button
        kind="secondary"
        title={t('signIn.create')}
        disabled={isPending}
        onPress={() => submit('register')}
      />
      {settings.signInProviders.map(provider => (
        <Button
          key={provider}
          kind="secondary"
          title={t(`signIn.with.${provider}`)}
          disabled={isPending}
          // Asked for within the tap, or a browser would block the window.
          onPress={() =>
            send({route: 'platform', body: requestIdentity(provider)})
          }
        />
      ))}
      <AppText type="detail" tone="muted">
        {t('password.forgotten')}
      </AppText>
      {settings.signInProviders.length > 0 && (
        <AppText type="detail" tone="muted">
          {t('signIn.sameMethod')}
        </AppText>
      )}
    </>
  );
}
