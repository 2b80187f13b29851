import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {TickedNotes} from '../../stores/models/TickedNotes';
import {GUTTER} from '../../theme/metrics';
import AppText from '../common/app_text';
import NoteList from './note_list';
import SelectionBar from './selection_bar';

// A reader's or file's page, then its notes in a project and the subprojects.
export default function NotesBelow({projectId, within, ifNone, children}) {
  const [selection] = useState(() => TickedNotes.create());
  const query = {projectId, withSubprojects: true, within, groupBy: 'section'};
  return (
    <>
      <NoteList
        query={query}
        selection={selection}
        header={<View style={styles.page}>{children}</View>}
        renderFooter={({shown}) =>
          shown === 0 && <AppText tone="muted">{ifNone}</AppText>
        }
      />
      <SelectionBar selection={selection} query={query} />
    </>
  );
}

const styles = StyleSheet.create({page: {paddingTop: GUTTER}});
