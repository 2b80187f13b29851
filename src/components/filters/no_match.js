import {useTranslation} from 'react-i18next';
import Button from '../common/button';
import EmptyState from '../common/empty_state';

export default function NoMatch({view}) {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon="search"
      title={t('filters.noMatchTitle')}
      message={t('filters.noMatchMessage')}>
      <Button
        kind="secondary"
        title={t('filters.noMatchAction')}
        onPress={view.clearFilters}
      />
    </EmptyState>
  );
}
