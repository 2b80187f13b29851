import DeletedRow from '../../components/backup/deleted_row';
import EmptyState from '../../components/common/empty_state';
import GroupedList from '../../components/common/grouped_list';
import {t} from '../../locales/i18n';
import {LIMITS} from '../../rules/limits';
import {useRecentlyDeleted} from '../../stores/use_cases/recently_deleted';

export default function RecentlyDeleted() {
  const kinds = useRecentlyDeleted();
  if (!kinds) {
    return null;
  }
  return kinds.some(({entries}) => entries.length > 0) ? (
    <GroupedList
      groups={kinds.map(({table, entries}) => ({
        title: t(`deleted.group.${table}`),
        items: entries,
      }))}
      renderRow={entry => <DeletedRow entry={entry} />}
    />
  ) : (
    <EmptyState
      icon="delete"
      title={t('deleted.emptyTitle')}
      message={t('deleted.emptyMessage', {days: LIMITS.daysBeforePurge})}
    />
  );
}
