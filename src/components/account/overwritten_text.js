import {View} from 'react-native';
import {t} from '../../locales/i18n';
import {
  dismissTexts,
  keepBothTexts,
  restoreText,
  useOverwrittenTexts,
} from '../../stores/use_cases/overwritten';
import {cardStyle} from '../../theme/card';
import {themedStyles} from '../../theme/theme';
import GroupHeading from '../cells/group_heading';
import AppText from '../common/app_text';
import Button from '../common/button';

// The rest come into view as these are dealt with.
const SHOWN_AT_ONCE = 10;

function ConflictCard({conflict}) {
  const styles = useStyles();
  const {tableName, field, projectTitle, context, text, current} = conflict;
  const place = t(`overwritten.field.${tableName}.${field}`);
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
          onPress={() => dismissTexts([conflict])}
        />
        {conflict.both && (
          <Button
            kind="link"
            title={t('overwritten.keepBoth')}
            onPress={() => keepBothTexts(conflict)}
          />
        )}
        {conflict.canRestore && (
          <Button
            kind="link"
            title={t('overwritten.restore')}
            onPress={() => restoreText(conflict)}
          />
        )}
      </View>
    </View>
  );
}

export default function OverwrittenText() {
  const styles = useStyles();
  const conflicts = useOverwrittenTexts();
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
        {conflicts.length > 1 && (
          <Button
            kind="secondary"
            title={t('overwritten.dismissAll')}
            onPress={() => dismissTexts(conflicts)}
          />
        )}
      </View>
    )
  );
}

const useStyles = themedStyles(colors => ({
  list: {gap: 8},
  card: {...cardStyle(colors), gap: 4, padding: 12, paddingBottom: 0},
  buttons: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end'},
}));
