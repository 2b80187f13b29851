import {observer} from 'mobx-react';
import {ScrollView, View} from 'react-native';
import {t} from '../../locales/i18n';
import {
  countFilters,
  FACETS,
  hasFilters,
  liveFilters,
} from '../../rules/filters';
import {useCatalog} from '../../stores/use_cases/catalog';
import {COLUMN, GUTTER} from '../../theme/metrics';
import {themedStyles} from '../../theme/theme';
import AppText from '../common/app_text';
import Button from '../common/button';
import Pill from '../common/pill';
import {presentSheet} from '../sheets/prompts';
import {nameIn} from '../sheets/pickers';

function FacetPill({facet, names, onPress}) {
  const [name, ...others] = names;
  const text =
    others.length > 0
      ? t('filters.several', {name, count: others.length})
      : name;
  return (
    <Pill
      opensSheet
      text={text ?? t(`facet.${facet}`)}
      label={[t(`filters.by.${facet}`), ...names].join(', ')}
      isActive={names.length > 0}
      onPress={onPress}
    />
  );
}

// `search` is for a screen that has one, so that the sheets count with it.
export default observer(function FilterStrip({view, search}) {
  const styles = useStyles();
  const catalog = useCatalog(view.scope);
  if (!catalog) {
    return <View style={styles.strip} />;
  }
  const filters = liveFilters(catalog, view.filters);

  const pillFor = (facet, names) => (
    <FacetPill
      key={facet}
      facet={facet}
      names={names}
      onPress={() => presentSheet('filter', {view, facet, search})}
    />
  );

  return (
    <View style={styles.strip}>
      <View style={styles.row}>
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.pills}>
          {catalog.hasSubprojects && (
            <Pill
              role="switch"
              icon="subprojects"
              text={t('filters.subprojects')}
              checked={view.with_subprojects}
              isActive={view.with_subprojects}
              onPress={() =>
                view.update({with_subprojects: !view.with_subprojects})
              }
            />
          )}
          {FACETS.map(facet =>
            pillFor(
              facet,
              filters[facet].map(id => nameIn(catalog, facet, id)),
            ),
          )}
          {['status', 'priority'].map(facet =>
            pillFor(
              facet,
              filters[facet] ? [t(`${facet}.${filters[facet]}`)] : [],
            ),
          )}
          <Pill
            role="switch"
            icon="flag"
            text={t('filters.flagged')}
            checked={filters.flagged}
            isActive={filters.flagged}
            onPress={() => view.setFilter('flagged', !filters.flagged)}
          />
        </ScrollView>
        {hasFilters(filters) && (
          <View style={styles.clear}>
            {/* An active pill may have scrolled out of view. */}
            <View aria-hidden style={styles.count}>
              <AppText type="label" tone="onAccent">
                {countFilters(filters)}
              </AppText>
            </View>
            <Button
              kind="link"
              title={t('filters.clearShort')}
              label={t('filters.clear')}
              onPress={view.clearFilters}
            />
          </View>
        )}
      </View>
    </View>
  );
});

const useStyles = themedStyles(colors => ({
  strip: {
    minHeight: 50,
    justifyContent: 'center',
    backgroundColor: colors.strip,
  },
  row: {...COLUMN, flexDirection: 'row'},
  pills: {alignItems: 'center', gap: 6, paddingHorizontal: GUTTER},
  count: {
    paddingHorizontal: 6,
    borderRadius: 99,
    backgroundColor: colors.accent,
  },
  clear: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 8,
    borderLeftWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.bar,
  },
}));
