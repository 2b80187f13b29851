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
import {nameIn} from '../../components/sheets/pickers';
import {t} from '../../locales/i18n';
import {hasFilters, liveFilters, NONE} from '../../rules/filters';
import {TickedNotes} from '../../stores/models/TickedNotes';
import {viewOf} from '../../stores/ProjectViews';
import {useCatalog} from '../../stores/use_cases/catalog';
import {loadNoteIds} from '../../stores/use_cases/notes';
import {useSuggester} from '../../stores/use_cases/suggestions';
import {COLUMN, GUTTER} from '../../theme/metrics';

// The list must hold exactly the notes that were counted where it was opened.
const QUERY_FROM = {
  agreement: view => ({...view.filtered, groupBy: 'reader'}),
  comparison: ({scope, filters: {section, reader}}) => ({
    ...scope,
    filters: {section, reader},
    groupBy: 'draft',
  }),
  outline: view => ({projectId: view.project_id, groupBy: 'section'}),
};

const listOf = (...ids) => ids.filter(Boolean);

// The notes behind one card, cell or row.
export default observer(function NoteGroup({route}) {
  const [selection] = useState(() => TickedNotes.create());
  const {projectId, from, tag, section, draft, laterDraft} = route.params;
  const view = viewOf(projectId);
  const within = {
    tag: listOf(tag),
    section: listOf(section),
    draft: listOf(draft, laterDraft),
  };
  const query = {...QUERY_FROM[from](view), within};
  const isUntagged = tag === NONE;
  const catalog = useCatalog(view.scope);
  const suggester = useSuggester(view.scope, undefined, {enabled: isUntagged});
  if (!catalog) {
    return null;
  }

  const title = Object.entries({...within, ...(laterDraft && {draft: []})})
    .flatMap(([facet, ids]) => ids.map(id => nameIn(catalog, facet, id)))
    .join(' · ');
  const empty = isUntagged ? 'notes.allTagged' : 'notes.groupEmpty';
  const decisions =
    tag && !isUntagged ? (
      <TagDecisions scope={view.scope} tag={tag} query={query} />
    ) : null;
  return (
    <>
      <HeaderOptions title={title} />
      <Banner
        icon="select"
        message={t(
          hasFilters(liveFilters(catalog, query.filters))
            ? 'filters.applied'
            : 'notes.singlyOrAll',
        )}>
        <Button
          kind="link"
          title={t('notes.allAtOnce')}
          onPress={async () => selection.start(await loadNoteIds(query))}
        />
      </Banner>
      <View style={styles.list}>
        <SuggesterContext value={suggester}>
          <NoteList
            query={query}
            selection={selection}
            offersTags={isUntagged}
            header={decisions}
            renderEmpty={() => (
              <>
                {decisions && (
                  <View style={styles.aboveEmpty}>{decisions}</View>
                )}
                <EmptyState
                  icon={isUntagged ? 'check' : 'notes'}
                  title={t(`${empty}Title`)}
                  message={t(`${empty}Message`)}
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
