import {t} from '../../locales/i18n';
import {restoreDeleted} from '../../stores/use_cases/recently_deleted';
import {formatMoment} from '../../utils/dates';
import Row from '../cells/row';
import Button from '../common/button';

function titleOf({table, name, together, into}) {
  if (table === 'merges') {
    return t('deleted.merge', {name, into});
  }
  if (table === 'sessions') {
    return t('deleted.feedbackFrom', {name: name ?? t('none.reader')});
  }
  return together > 1 ? t('deleted.manyNotes', {count: together, name}) : name;
}

export default function DeletedRow({entry}) {
  const {table, of, project, notes, deletedAt} = entry;
  const title = titleOf(entry);
  const details = [
    of && t(`sync.table.${of}`),
    project,
    notes > 0 && t('count.notes', {count: notes}),
    t(table === 'merges' ? 'deleted.mergedWhen' : 'deleted.when', {
      when: formatMoment(deletedAt),
    }),
  ];
  return (
    <Row title={title} detail={details.filter(Boolean).join(' · ')}>
      <Button
        actsOnce
        kind="link"
        title={t('deleted.restore')}
        label={t('deleted.restoreNamed', {
          name: table === 'merges' ? entry.name : title,
        })}
        onPress={() => restoreDeleted(entry)}
      />
    </Row>
  );
}
