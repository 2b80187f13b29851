import {useMutation} from '@tanstack/react-query';
import keyBy from 'lodash/keyBy';
import {useRef, useState} from 'react';
import {settings} from '../../device/settings';
import {requestIdentity} from '../../device/sign_in';
import {t} from '../../locales/i18n';
import {credentials, findProblems} from '../../rules/fields';
import Account from '../../stores/Account';
import AppText from '../common/app_text';
import Button from '../common/button';
import Field from '../common/field';
import ProblemText from '../common/problem_text';
import {askAboutData} from './questions';
import {describeProblem, showProblem} from './request_problem';

// `kind` is that of its main button.
export default function SignInForm({kind, onSignedIn}) {
  const passwordInput = useRef(null);
  const [email, setEmail] = useState(Account.expired_user?.email ?? '');
  const [password, setPassword] = useState('');
  const [hasTried, setHasTried] = useState(false);

  const {mutate, isPending, error} = useMutation({
    async mutationFn({route, body}) {
      // A platform's sign-in gives no body if the user backs out of it.
      if (await body) {
        await Account.signIn(route, await body);
        if (Account.must_choose) {
          await askAboutData().catch(showProblem);
        }
        onSignedIn();
      }
    },
    // The cache would hold on to the password.
    gcTime: 0,
  });

  const typed = {email, password};
  const problems = keyBy(findProblems(credentials, typed), 'field');
  const problemOf = field =>
    hasTried && problems[field]
      ? {...problems[field], length: Array.from(typed[field]).length}
      : null;

  function submit(route) {
    setHasTried(true);
    if (!isPending && Object.keys(problems).length === 0) {
      mutate({route, body: credentials.parse(typed)});
    }
  }

  return (
    <>
      <Field
        label={t('signIn.email')}
        value={email}
        onChangeText={setEmail}
        problem={problemOf('email')}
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
        value={password}
        onChangeText={setPassword}
        problem={problemOf('password')}
        secureTextEntry
        autoComplete="current-password"
        autoCapitalize="none"
        enterKeyHint="go"
        onReturn={() => submit('login')}
      />
      <ProblemText problem={error && {message: describeProblem(error.code)}} />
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
            mutate({route: 'platform', body: requestIdentity(provider)})
          }
        />
      ))}
      {settings.signInProviders.length > 0 && (
        <AppText type="detail" tone="muted">
          {t('signIn.sameMethod')}
        </AppText>
      )}
    </>
  );
}
