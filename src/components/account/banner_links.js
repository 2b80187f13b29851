import {useNavigation} from '@react-navigation/native';
import {t} from '../../locales/i18n';
import Button from '../common/button';

export function LinkTo({screen, title}) {
  const navigation = useNavigation();
  return (
    <Button
      kind="link"
      title={title}
      onPress={() => navigation.navigate(screen)}
    />
  );
}

export const Dismiss = ({onPress}) => (
  <Button kind="link" title={t('action.dismiss')} onPress={onPress} />
);
