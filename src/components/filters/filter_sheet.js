import {observer} from 'mobx-react';
import {useCallback, useMemo, useState} from 'react';
import {readFilterCounts} from '../../db/note_list';
import {t} from '../../locales/i18n';
import {useRead} from '../../stores/use_read';
import Field from '../common/field';
import OptionList, {LONG_LIST, matchingOptions} from '../sheets/option_list';
import Sheet from '../sheets/sheet';

// Each tap applies at once, so the screen behind is ready when the sheet closes.
export default observer(function FilterSheet({view, facet}) {
  const [query, setQuery] = useState('');
  const [args] = useState(() => ({...view.filtered, facet}));
  const values = useRead(readFilterCounts, args);
  const isStatus = facet === 'status';
  const chosenIds = useCallback(
    () => [view.filters[facet]].flat(),
    [facet, view],
  );

  const options = useMemo(
    () =>
      (values ?? [])
        // Readers belong to all projects; those with nothing in this one are noise.
        .filter(
          ({id, notes}) =>
            facet !== 'reader' || notes > 0 || args.filters.reader.includes(id),
        )
        .map(({id, name, color, notes, owner, isCurrent}) => ({
          id,
          color,
          title: name ?? t(isStatus ? `status.${id}` : `none.${facet}`),
          value: t('count.notes', {count: notes}),
          detail: isCurrent ? t('picker.current') : undefined,
          group: owner,
        })),
    [args, facet, isStatus, values],
  );

  const toggle = useCallback(
    id =>
      isStatus
        ? view.setFilter('status', view.filters.status === id ? null : id)
        : view.toggleValue(facet, id),
    [facet, isStatus, view],
  );

  return (
    <Sheet hasList title={t(`facet.${facet}`)} closeTitle={t('action.done')}>
      {options.length > LONG_LIST && (
        <Field
          hideLabel
          label={t('picker.search')}
          value={query}
          onChangeText={setQuery}
        />
      )}
      {values && (
        <OptionList
          isMultiple
          options={matchingOptions(options, query)}
          chosenIds={chosenIds}
          onPress={toggle}
        />
      )}
    </Sheet>
  );
});
