import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {t} from '../../locales/i18n';
import IconButton from '../common/icon_button';

export default memo(function LeaveButton({isModal}) {
  const navigation = useNavigation();
  const icon = isModal ? 'close' : 'back';
  return (
    <IconButton
      icon={icon}
      size={24}
      label={t(`action.${icon}`)}
      onPress={navigation.goBack}
    />
  );
});
