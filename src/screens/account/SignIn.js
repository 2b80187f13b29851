import SignInForm from '../../components/account/sign_in_form';
import AppText from '../../components/common/app_text';
import Page from '../../components/common/page';
import {hasServer} from '../../device/settings';
import {t} from '../../locales/i18n';

export default function SignIn({navigation}) {
  // The user may have gone back while the backend was answering.
  const leave = () => navigation.isFocused() && navigation.goBack();
  return (
    <Page>
      <AppText>{t(hasServer ? 'signIn.why' : 'signIn.noServer')}</AppText>
      {hasServer && <SignInForm onSignedIn={leave} />}
    </Page>
  );
}
