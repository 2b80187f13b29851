import {useCallback, useMemo, useState} from 'react';
import {t} from '../../locales/i18n';
import {FACETS, liveFilters} from '../../rules/filters';
import {useCatalog} from '../../stores/use_cases/catalog';
import {useFilterCounts} from '../../stores/use_cases/notes';
import {entryName} from '../../wording/entry_name';
import {draftMark} from '../../wording/outline';
import Field from '../common/field';
import OptionList, {LONG_LIST, matchingOptions} from '../sheets/option_list';
import Sheet from '../sheets/sheet';

function detailOf(facet, entry) {
  if (facet === 'section') {
    return draftMark(entry);
  }
  if (entry.hasRead) {
    return t(entry.readAll ? 'filters.readAll' : 'filters.readPart');
  }
  return entry.isCurrent && t('picker.current');
}

function optionOf(facet, {owner, ...entry}) {
  const {id, name, color, notes} = entry;
  return {
    id,
    color,
    title: name
      ? entryName(facet, entry)
      : t(FACETS.includes(facet) ? `none.${facet}` : `${facet}.${id}`),
    value: t('count.notes', {count: notes}),
    detail: detailOf(facet, entry) || undefined,
    group: owner,
  };
}

// Readers belong to all projects; those with no part in this one are noise.
function offeredReaders(readers, catalog, filters) {
  const chosen = liveFilters(catalog, filters).reader;
  return readers.filter(
    ({id, notes, hasRead}) => notes > 0 || hasRead || chosen.includes(id),
  );
}

// Each tap applies at once, so the screen behind is ready when the sheet closes.
export default function FilterSheet({view, facet, search}) {
  const [query, setQuery] = useState('');
  const [args] = useState(() => ({...view.filtered, search, facet}));
  const catalog = useCatalog(view.scope);
  const values = useFilterCounts(args);
  const chosenIds = useCallback(
    () => [liveFilters(catalog, view.filters)[facet]].flat(),
    [catalog, facet, view],
  );

  const options = useMemo(
    () =>
      catalog &&
      values &&
      (facet === 'reader'
        ? offeredReaders(values, catalog, args.filters)
        : values
      ).map(value => optionOf(facet, value)),
    [args, catalog, facet, values],
  );

  const toggle = useCallback(
    id =>
      FACETS.includes(facet)
        ? view.toggleValue(facet, id, catalog)
        : view.setFilter(facet, view.filters[facet] === id ? null : id),
    [catalog, facet, view],
  );

  return (
    <Sheet hasList title={t(`facet.${facet}`)} closeTitle={t('action.done')}>
      {options?.length > LONG_LIST && (
        <Field
          hideLabel
          label={t('picker.search')}
          value={query}
          onChangeText={setQuery}
        />
      )}
      {options && (
        <OptionList
          isMultiple
          options={matchingOptions(options, query)}
          chosenIds={chosenIds}
          onPress={toggle}
        />
      )}
    </Sheet>
  );
}
