import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {t} from '../../locales/i18n';
import {TickedNotes} from '../../stores/models/TickedNotes';
import {GUTTER} from '../../theme/metrics';
import GroupHeading from '../cells/group_heading';
import AppText from '../common/app_text';
import Page from '../common/page';
import NoteList from '../notes/note_list';
import SelectionBar from '../notes/selection_bar';

// One reader's notes in a project and its subprojects, under its children.
export default function ReaderNotes({projectId, readerId, children}) {
  const [selection] = useState(() => TickedNotes.create());
  const query = {
    projectId,
    withSubprojects: true,
    within: {reader: [readerId]},
    groupBy: 'section',
  };
  const heading = <GroupHeading title={t('readers.notes')} />;
  return (
    <>
      <NoteList
        query={query}
        selection={selection}
        header={
          <View style={styles.header}>
            {children}
            {heading}
          </View>
        }
        renderEmpty={() => (
          <Page>
            <View>
              {children}
              {heading}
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
