import {observer} from 'mobx-react';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Banner from '../../components/common/banner';
import Button from '../../components/common/button';
import EmptyState from '../../components/common/empty_state';
import HeaderOptions from '../../components/header/header_options';
import NoteList from '../../components/notes/note_list';
import SelectionBar from '../../components/notes/selection_bar';
import {nameIn} from '../../components/sheets/pickers';
import {readCatalog} from '../../db/catalog';
import {readNoteIds} from '../../db/note_list';
import {readTags} from '../../db/tags';
import {t} from '../../locales/i18n';
import {hasFilters, liveFilters, NONE} from '../../rules/filters';
import {readOnce} from '../../stores/changes';
import {TickedNotes} from '../../stores/models/TickedNotes';
import {viewOf} from '../../stores/ProjectViews';
import {useRead} from '../../stores/use_read';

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
  const catalog = useRead(readCatalog, view.scope);
  const tags = useRead(readTags, view.scope, {enabled: isUntagged});
  if (!catalog) {
    return null;
  }

  const title = Object.entries({...within, ...(laterDraft && {draft: []})})
    .flatMap(([facet, ids]) => ids.map(id => nameIn(catalog, facet, id)))
    .join(' · ');
  const empty = isUntagged ? 'notes.allTagged' : 'notes.groupEmpty';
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
          onPress={async () =>
            selection.start(await readOnce(readNoteIds, query))
          }
        />
      </Banner>
      <View style={styles.list}>
        <NoteList
          query={query}
          selection={selection}
          tagsToOffer={isUntagged ? tags : undefined}
          renderEmpty={() => (
            <EmptyState
              icon={isUntagged ? 'check' : 'notes'}
              title={t(`${empty}Title`)}
              message={t(`${empty}Message`)}
            />
          )}
        />
      </View>
      <SelectionBar selection={selection} query={query} />
    </>
  );
});

const styles = StyleSheet.create({list: {flex: 1}});
