import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import FloatingButton from '../common/floating_button';

export default memo(function AddFeedbackButton({projectId}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <FloatingButton
      title={t('feedback.add')}
      onPress={() => navigation.navigate('FeedbackForm', {projectId})}
    />
  );
});
