import {useNavigation} from '@react-navigation/native';
import {t} from '../../locales/i18n';
import {addExample} from '../../stores/use_cases/tables';
import Button from '../common/button';

export default function OpenExample() {
  const navigation = useNavigation();
  async function open() {
    const done = await addExample();
    if (done) {
      navigation.navigate('Project', {
        projectId: done.result,
        screen: 'Agreement',
      });
    }
  }
  return (
    <Button kind="link" title={t('example.open')} actsOnce onPress={open} />
  );
}
