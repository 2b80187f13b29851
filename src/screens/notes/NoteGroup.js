import {useNavigation} from '@react-navigation/native';
import isEqual from 'lodash/isEqual';
import mapValues from 'lodash/mapValues';
import {observer} from 'mobx-react';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Banner from '../../components/common/banner';
import Button from '../../components/common/button';
import EmptyState from '../../components/common/empty_state';
import HeaderOptions from '../../components/header/header_options';
import NoteList from '../../components/notes/note_list';
import {SuggesterContext} from '../../components/notes/quick_tags';
import SelectionBar from '../../components/notes/selection_bar';
import TagDecisions from '../../components/notes/tag_decisions';
import {t} from '../../locales/i18n';
import {
  hasFilters,
  homeOf,
  liveFilters,
  NONE,
  scopeOf,
} from '../../rules/filters';
import {TickedNotes} from '../../stores/models/TickedNotes';
import {viewOf} from '../../stores/ProjectViews';
import {useTagSummary} from '../../stores/use_cases/agreement';
import {useCatalog} from '../../stores/use_cases/catalog';
import {loadNoteIds} from '../../stores/use_cases/notes';
import {useSuggester} from '../../stores/use_cases/suggestions';
import {COLUMN, GUTTER} from '../../theme/metrics';
import {namerFor} from '../../wording/agreement_text';
import {entryName} from '../../wording/entry_name';

// The list must hold exactly the notes that were counted where it was opened.
const QUERY_FROM = {
  agreement: view => ({...view.filtered, groupBy: 'reader'}),
  // Praise is counted whatever the filters that narrow only the problems.
  praise: ({scope, filters}) => ({
    ...scope,
    filters: isEqual(scopeOf(filters), filters)
      ? filters
      : {...scopeOf(filters), status: 'praise'},
    groupBy: 'reader',
  }),
  comparison: ({scope, filters: {section, reader}}) => ({
    ...scope,
    filters: {section, reader},
    groupBy: 'draft',
  }),
  outline: view => ({projectId: view.project_id, groupBy: 'section'}),
};

const listOf = (...ids) => ids.filter(Boolean);

// What a route's ids stand for now. One that was deleted matches no note.
function pinsOf(catalog, {tag, section, draft, laterDraft}) {
  const pins = {
    tag: listOf(tag),
    section: listOf(section),
    draft: listOf(draft, laterDraft),
  };
  return mapValues(pins, (ids, facet) =>
    ids.map(id => homeOf(catalog, facet, id) ?? id),
  );
}

// A comparison's two drafts are the list's headings.
function titleOf(catalog, within, filters) {
  const named = namerFor(catalog, filters);
  const names = Object.entries(within)
    .filter(([, ids]) => ids.length === 1)
    .map(([facet, [id]]) => {
      const entry = catalog[facet].find(one => one.id === id);
      return entryName(facet, facet === 'section' ? named(entry) : entry);
    });
  return names.join(' · ');
}

// The notes behind one card, cell or row.
export default observer(function NoteGroup({route}) {
  const view = viewOf(route.params.projectId);
  const catalog = useCatalog(view.scope);
  return (
    catalog && <Group view={view} catalog={catalog} params={route.params} />
  );
});

const Group = observer(function Notes({view, catalog, params}) {
  const navigation = useNavigation();
  const [selection] = useState(() => TickedNotes.create());
  const {from = 'agreement'} = params;
  const within = pinsOf(catalog, params);
  const [tag] = within.tag;
  const isUntagged = tag === NONE;
  const isOfTag = Boolean(tag) && !isUntagged;
  const query = {...QUERY_FROM[from](view), within};
  const summary = useTagSummary(query, {enabled: isOfTag});
  const suggester = useSuggester(view.scope, undefined, {enabled: isUntagged});

  const title = titleOf(catalog, within, liveFilters(catalog, query.filters));
  const empty = isUntagged ? 'notes.allTagged' : 'notes.groupEmpty';
  const decisions =
    isOfTag && summary ? (
      <TagDecisions
        summary={summary}
        query={query}
        onShowPraise={() => navigation.setParams({from: 'praise'})}
      />
    ) : null;
  const filters = from === 'praise' ? scopeOf(view.filters) : query.filters;
  return (
    <>
      <HeaderOptions title={title}>
        <Button
          kind="link"
          title={t('notes.allAtOnce')}
          onPress={async () => selection.start(await loadNoteIds(query))}
        />
      </HeaderOptions>
      {hasFilters(liveFilters(catalog, filters)) && (
        <Banner icon="info" message={t('filters.applied')} />
      )}
      <View style={styles.list}>
        <SuggesterContext value={suggester}>
          <NoteList
            query={query}
            selection={selection}
            offersTags={isUntagged}
            header={decisions}
            isHeld={isOfTag && !summary}
            renderEmpty={() => (
              <>
                {decisions && (
                  <View style={styles.aboveEmpty}>{decisions}</View>
                )}
                <EmptyState
                  icon={isUntagged ? 'check' : 'notes'}
                  textKey={empty}
                />
              </>
            )}
          />
        </SuggesterContext>
      </View>
      <SelectionBar selection={selection} query={query} />
    </>
  );
});

const styles = StyleSheet.create({
  list: {flex: 1},
  aboveEmpty: {...COLUMN, paddingHorizontal: GUTTER},
});
