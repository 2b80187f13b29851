import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import IconButton from '../common/icon_button';

export default memo(function LeaveButton({isModal}) {
  const {t} = useTranslation();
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
