import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {t} from '../../locales/i18n';
import FloatingButton from '../common/floating_button';

export default memo(function AddFeedbackButton({projectId}) {
  const navigation = useNavigation();
  return (
    <FloatingButton
      title={t('feedback.add')}
      onPress={() => navigation.navigate('FeedbackForm', {projectId})}
    />
  );
});
