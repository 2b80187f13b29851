import {View} from 'react-native';
import {
  dismissConflict,
  readConflicts,
  restoreConflict,
} from '../../db/sync/conflicts';
import {t} from '../../locales/i18n';
import {change} from '../../stores/changes';
import {useRead} from '../../stores/use_read';
import {cardStyle} from '../../theme/card';
import {themedStyles} from '../../theme/theme';
import GroupHeading from '../cells/group_heading';
import AppText from '../common/app_text';
import Button from '../common/button';

// The rest come into view as these are settled.
const SHOWN_AT_ONCE = 10;

function ConflictCard({conflict}) {
  const styles = useStyles();
  const {tableName, field, projectTitle, context, text, current} = conflict;
  const place = t(`overwritten.field.${tableName}.${field}`);
  const settle = (job, undo) => () => change(tx => job(tx, conflict), {undo});
  const now = current === null ? 'deleted' : current ? 'now' : 'empty';
  return (
    <View role="group" aria-label={place} style={styles.card}>
      <AppText type="label" tone="muted" numberOfLines={2}>
        {[place, projectTitle, context].filter(Boolean).join(' · ')}
      </AppText>
      <AppText selectable>{text}</AppText>
      <AppText type="detail" tone="muted" numberOfLines={6}>
        {t(`overwritten.${conflict.canRestore ? now : 'gone'}`, {current})}
      </AppText>
      <View style={styles.buttons}>
        <Button
          kind="link"
          title={t('action.dismiss')}
          onPress={settle(dismissConflict, t('overwritten.dismissed'))}
        />
        {conflict.canRestore && (
          <Button
            kind="link"
            title={t('overwritten.restore')}
            onPress={settle(restoreConflict, t('overwritten.restored'))}
          />
        )}
      </View>
    </View>
  );
}

export default function OverwrittenText() {
  const styles = useStyles();
  const conflicts = useRead(readConflicts) ?? [];
  return (
    conflicts.length > 0 && (
      <View style={styles.list}>
        <GroupHeading title={t('overwritten.title')} />
        <AppText type="detail" tone="muted">
          {t('overwritten.why', {count: conflicts.length})}
        </AppText>
        {conflicts.slice(0, SHOWN_AT_ONCE).map(conflict => (
          <ConflictCard key={conflict.id} conflict={conflict} />
        ))}
      </View>
    )
  );
}

const useStyles = themedStyles(colors => ({
  list: {gap: 8},
  card: {...cardStyle(colors), gap: 4, padding: 12, paddingBottom: 0},
  buttons: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end'},
}));
