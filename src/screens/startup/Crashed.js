import {useNavigation} from '@react-navigation/native';
import Button from '../../components/common/button';
import EmptyState from '../../components/common/empty_state';
import {t} from '../../locales/i18n';
import {queryClient} from '../../stores/query_client';

// Takes the place of a screen that threw.
export default function Crashed({resetErrorBoundary}) {
  const navigation = useNavigation();

  function retry() {
    queryClient.resetQueries({queryKey: ['db']});
    resetErrorBoundary();
  }

  return (
    <EmptyState
      icon="alert"
      title={t('crashed.title')}
      message={t('crashed.message')}>
      <Button
        title={t('crashed.home')}
        onPress={() => navigation.reset({routes: [{name: 'Projects'}]})}
      />
      <Button kind="link" title={t('action.retry')} onPress={retry} />
    </EmptyState>
  );
}
