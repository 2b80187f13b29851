import {observer} from 'mobx-react';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Button from '../../components/common/button';
import EmptyState from '../../components/common/empty_state';
import AddFeedbackButton from '../../components/feedback/add_feedback_button';
import NoMatch from '../../components/filters/no_match';
import NotesInSubprojects from '../../components/filters/notes_in_subprojects';
import NoteList from '../../components/notes/note_list';
import NotesToolbar from '../../components/notes/notes_toolbar';
import SelectionBar from '../../components/notes/selection_bar';
import {t} from '../../locales/i18n';
import {TickedNotes} from '../../stores/models/TickedNotes';

export default observer(function Notes({view}) {
  const [selection] = useState(() => TickedNotes.create());
  const query = {
    ...view.filtered,
    search: view.search.trim(),
    groupBy: view.group_by,
    isPlan: true,
  };

  const renderOlder = ({older}) =>
    older && (
      <Button
        kind="link"
        title={t('notes.older', {count: older.open})}
        style={styles.older}
        onPress={() => {
          view.setFilter('draft', older.draftIds);
          view.setFilter('status', 'open');
        }}
      />
    );

  const renderEmpty = list => (
    <NotesInSubprojects view={view}>
      {list.isFiltered ? (
        <NoMatch view={view}>{renderOlder(list)}</NoMatch>
      ) : (
        <EmptyState icon="notes" textKey="notes.empty" />
      )}
    </NotesInSubprojects>
  );

  return (
    <>
      <NotesToolbar view={view} selection={selection} />
      <View style={styles.list}>
        {/* Before the list, so that a keyboard reaches it without passing every note. */}
        {!selection.is_active && (
          <AddFeedbackButton projectId={view.project_id} />
        )}
        <NoteList
          query={query}
          selection={selection}
          renderEmpty={renderEmpty}
          renderFooter={renderOlder}
          groupToShow={view.group_to_show}
          onShown={() => view.update({group_to_show: null})}
        />
      </View>
      <SelectionBar selection={selection} query={query} />
    </>
  );
});

const styles = StyleSheet.create({
  list: {flex: 1},
  older: {alignSelf: 'center'},
});
