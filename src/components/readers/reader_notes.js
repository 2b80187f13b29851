import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {t} from '../../locales/i18n';
import {TickedNotes} from '../../stores/models/TickedNotes';
import {useFeedbackOfReader} from '../../stores/use_cases/readers';
import {GUTTER} from '../../theme/metrics';
import GroupHeading from '../cells/group_heading';
import AppText from '../common/app_text';
import Page from '../common/page';
import NoteList from '../notes/note_list';
import SelectionBar from '../notes/selection_bar';
import ReaderFeedback from './reader_feedback';

const FIRST_FEEDBACKS = 3;

// One reader's feedback in a project and its subprojects, then the children,
// then the reader's notes.
export default function ReaderNotes({projectId, readerId, children}) {
  const [selection] = useState(() => TickedNotes.create());
  const [count, setCount] = useState(FIRST_FEEDBACKS);
  const found = useFeedbackOfReader(projectId, readerId, count + 1) ?? [];
  const query = {
    projectId,
    withSubprojects: true,
    within: {reader: [readerId]},
    groupBy: 'section',
  };
  const aboveNotes = (
    <>
      <ReaderFeedback
        found={found}
        count={count}
        onEarlier={() => setCount(2 * count)}
      />
      {children}
      <GroupHeading title={t('readers.notes')} />
    </>
  );
  return (
    <>
      <NoteList
        query={query}
        selection={selection}
        header={<View style={styles.header}>{aboveNotes}</View>}
        renderEmpty={() => (
          <Page>
            <View>
              {aboveNotes}
              <AppText tone="muted">{t('readers.noNotes')}</AppText>
            </View>
          </Page>
        )}
      />
      <SelectionBar selection={selection} query={query} />
    </>
  );
}

const styles = StyleSheet.create({header: {paddingTop: GUTTER}});
