import {StyleSheet, View} from 'react-native';
import {t} from '../../locales/i18n';
import {percentOf} from '../../rules/percent';
import {entryName} from '../../utils/entry_name';
import AppText from '../common/app_text';
import Icon from '../common/icon';
import Meter from '../common/meter';

// The heading of a section, draft or reader in the list, with how far along it is.
export default function GroupProgress({group, groupBy}) {
  const {entry, total, done, isRead} = group;
  const isAllDone = total > 0 && done === total;
  const emptyText = t(isRead ? 'notes.noComments' : 'notes.noFeedback');
  return (
    <View style={[styles.heading, total === 0 && styles.empty]}>
      <AppText
        role="heading"
        aria-level={2}
        type={total > 0 ? 'title' : 'body'}
        tone={total > 0 ? 'text' : 'muted'}
        style={styles.name}>
        {entryName(groupBy, entry)}
      </AppText>
      <View style={styles.progress}>
        {isAllDone && <Icon name="check" tone="success" size={16} />}
        <AppText
          type={isAllDone ? 'label' : 'detail'}
          tone={isAllDone ? 'success' : 'muted'}>
          {total === 0
            ? emptyText
            : t(isAllDone ? 'notes.allDone' : 'notes.progress', {done, total})}
        </AppText>
        {done < total && (
          <Meter percent={percentOf(done, total)} style={styles.meter} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
    paddingTop: 10,
    paddingBottom: 8,
  },
  empty: {paddingTop: 6, paddingBottom: 6},
  name: {flexShrink: 1, maxWidth: '100%'},
  progress: {flexDirection: 'row', alignItems: 'center', gap: 6},
  meter: {width: 44, height: 6},
});
