import compact from 'lodash/compact';
import partition from 'lodash/partition';
import {observer} from 'mobx-react';
import {memo, useEffect, useRef} from 'react';
import {ScrollView, View} from 'react-native';
import {t} from '../../locales/i18n';
import {FACETS, liveFilters, NO_FILTERS, soleDraft} from '../../rules/filters';
import {rootNavigator} from '../../stores/root_navigator';
import {useCatalog} from '../../stores/use_cases/catalog';
import {COLUMN, GUTTER} from '../../theme/metrics';
import {themedStyles} from '../../theme/theme';
import {entryName} from '../../wording/entry_name';
import {sectionIn} from '../../wording/outline';
import Button from '../common/button';
import Pill from '../common/pill';
import {presentSheet} from '../sheets/prompts';

const FILTERED_TABS = ['Notes', 'Agreement'];

function namesChosen(catalog, filters, facet) {
  const draft = soleDraft(catalog, filters);
  const nameOf = id => {
    const entry = catalog[facet].find(one => one.id === id);
    return entryName(facet, entry && sectionIn(entry, draft));
  };
  return FACETS.includes(facet)
    ? filters[facet].map(nameOf)
    : compact([filters[facet]]).map(value => t(`${facet}.${value}`));
}

const switchPill = (icon, textKey, isOn) => ({
  role: 'switch',
  icon,
  text: t(textKey),
  checked: isOn,
  isActive: isOn,
});

function pillOf(catalog, filters, facet) {
  if (facet === 'flagged') {
    return {facet, ...switchPill('flag', 'filters.flagged', filters.flagged)};
  }
  const names = namesChosen(catalog, filters, facet);
  const [name = t(`facet.${facet}`), ...others] = names;
  const count = others.length;
  return {
    facet,
    opensSheet: true,
    text: count > 0 ? t('filters.several', {name, count}) : name,
    label: [t(`filters.by.${facet}`), ...names].join(', '),
    isActive: names.length > 0,
  };
}

const FilterPill = memo(function FacetPill({view, facet, ...pill}) {
  // Only Notes has a search for the sheet to count with.
  const press = () =>
    facet === 'flagged'
      ? view.setFilter(facet, !view.filters.flagged)
      : presentSheet('filter', {
          view,
          facet,
          search:
            rootNavigator.getCurrentRoute().name === 'Notes' ? view.search : '',
        });
  return <Pill {...pill} onPress={press} />;
});

const Pills = observer(function FilterPills({view}) {
  const styles = useStyles();
  const scrollRef = useRef();
  const catalog = useCatalog(view.scope);
  const filters = catalog && liveFilters(catalog, view.filters);
  const pills = catalog
    ? Object.keys(NO_FILTERS).map(facet => pillOf(catalog, filters, facet))
    : [];
  const [active, idle] = partition(pills, 'isActive');
  const count = active.length;

  // Set filters come first, so that none acts from off the screen.
  useEffect(() => {
    if (count > 0) {
      scrollRef.current.scrollTo({x: 0, animated: false});
    }
  }, [count]);

  const subprojects = catalog?.hasSubprojects && (
    <Pill
      key="subprojects"
      {...switchPill(
        'subprojects',
        'filters.subprojects',
        view.with_subprojects,
      )}
      onPress={() => view.update({with_subprojects: !view.with_subprojects})}
    />
  );
  const draw = pill => <FilterPill key={pill.facet} view={view} {...pill} />;

  return (
    <View style={styles.row}>
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.pills}>
        {[...active.map(draw), subprojects, ...idle.map(draw)]}
      </ScrollView>
      {count > 0 && (
        <Button
          kind="link"
          title={t('filters.clearShort')}
          label={t('filters.clear')}
          style={styles.clear}
          onPress={view.clearFilters}
        />
      )}
    </View>
  );
});

// One strip serves a project's tabs, and a change of `tab` draws no pill again.
export default function FilterStrip({view, tab}) {
  const styles = useStyles();
  return (
    <View style={FILTERED_TABS.includes(tab) ? styles.strip : styles.hidden}>
      <Pills view={view} />
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  strip: {
    minHeight: 50,
    justifyContent: 'center',
    backgroundColor: colors.strip,
  },
  hidden: {display: 'none'},
  row: {...COLUMN, flexDirection: 'row'},
  pills: {alignItems: 'center', gap: 6, paddingHorizontal: GUTTER},
  clear: {
    borderRadius: 0,
    borderLeftWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.bar,
  },
}));
