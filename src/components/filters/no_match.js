import {t} from '../../locales/i18n';
import Button from '../common/button';
import EmptyState from '../common/empty_state';

export default function NoMatch({view, children}) {
  return (
    <EmptyState icon="search" textKey="filters.noMatch">
      <Button
        kind="secondary"
        title={t('filters.noMatchAction')}
        onPress={view.clearFilters}
      />
      {children}
    </EmptyState>
  );
}
