import {StyleSheet, View} from 'react-native';
import {t} from '../../locales/i18n';
import {percentOf} from '../../rules/percent';
import {entryName} from '../../wording/entry_name';
import {draftMark} from '../../wording/outline';
import AppText from '../common/app_text';
import Icon from '../common/icon';
import Meter from '../common/meter';
import SectionFixes from './section_fixes';

function progressText({total, done, declined, praise}) {
  if (total + declined === 0) {
    return t('notes.toKeep', {count: praise});
  }
  if (done === total && declined === 0) {
    return t('notes.allDone');
  }
  return [
    total > 0 && t('notes.progress', {done, total}),
    declined > 0 && t('notes.declinedCount', {count: declined}),
  ]
    .filter(Boolean)
    .join(' · ');
}

// The heading of a section, draft or reader in the list, with how far along it is
// and the writer's `fixes` for it.
export default function GroupProgress({group, fixes, groupBy}) {
  const {entry, total, done} = group;
  const mark = entry && draftMark(entry);
  const isAllDone = total > 0 && done === total;
  return (
    <View style={styles.heading}>
      <AppText role="heading" aria-level={2} type="title" style={styles.text}>
        {entryName(groupBy, entry)}
        {mark && <AppText type="detail" tone="muted">{`, ${mark}`}</AppText>}
      </AppText>
      <View style={styles.progress}>
        {isAllDone && <Icon name="check" tone="success" size={16} />}
        <AppText
          type={isAllDone ? 'label' : 'detail'}
          tone={isAllDone ? 'success' : 'muted'}
          style={styles.text}>
          {progressText(group)}
        </AppText>
        {done < total && (
          <Meter percent={percentOf(done, total)} style={styles.meter} />
        )}
      </View>
      {fixes && <SectionFixes key={entry?.id} fixes={fixes} />}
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
  text: {flexShrink: 1, maxWidth: '100%'},
  progress: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
  },
  meter: {width: 44, height: 6},
});
