import {useNavigation} from '@react-navigation/native';
import {v7 as newId} from 'uuid';
import {t} from '../../locales/i18n';
import {isImportable} from '../../stores/use_cases/sources';
import Button from '../common/button';

// Opens a form of its own, so that other unsaved feedback stays as it is.
export default function WordOffer({file}) {
  const navigation = useNavigation();
  const open = () =>
    navigation.navigate('FeedbackForm', {
      projectId: file.projectId,
      formId: newId(),
      wordFileId: file.id,
    });
  return (
    isImportable(file) && (
      <Button
        actsOnce
        kind={file.notes > 0 ? 'secondary' : 'primary'}
        icon="importFile"
        title={t('word.import')}
        onPress={open}
      />
    )
  );
}
