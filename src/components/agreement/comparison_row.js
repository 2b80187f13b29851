import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {cardStyle} from '../../theme/card';
import {CHIP_RADIUS, GUTTER} from '../../theme/metrics';
import {themedStyles} from '../../theme/theme';
import AppText from '../common/app_text';
import Meter from '../common/meter';
import Touchable from '../common/touchable';
import TagTitle from './tag_title';

const VERDICT_TONES = {
  still_raised: 'onAccent',
  new: 'onChip',
  not_reread: 'muted',
  not_raised_again: 'success',
};

export default function ComparisonRow({
  row,
  drafts: [earlierDraft, laterDraft],
  onPress,
}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const shareText = share =>
    t(share.of > 0 ? 'comparison.share' : 'comparison.noNotes', share);
  const shares = {earlier: shareText(row.earlier), later: shareText(row.later)};
  const verdict = t(`comparison.verdict.${row.verdict}`);
  const unread =
    row.unread.length > 0
      ? t('comparison.unread', {
          draft: laterDraft.name,
          sections: row.unread
            .map(section => section?.name ?? t('none.section'))
            .join(', '),
        })
      : undefined;

  const barFor = (draft, {percent}, tone) => (
    <View style={styles.bar}>
      <AppText type="small" tone="muted" numberOfLines={1} style={styles.draft}>
        {draft.name}
      </AppText>
      <Meter percent={percent} tone={tone} style={styles.meter} />
    </View>
  );

  return (
    <Touchable
      label={t('comparison.row', {tag: row.tag.name, ...shares, verdict})}
      accessibilityHint={unread}
      style={styles.card}
      onPress={onPress}>
      <TagTitle name={row.tag.name} color={row.tag.color}>
        <View style={[styles.verdict, styles[row.verdict]]}>
          <AppText type="label" tone={VERDICT_TONES[row.verdict]}>
            {verdict}
          </AppText>
        </View>
      </TagTitle>
      <AppText type="strong">{t('comparison.change', shares)}</AppText>
      {barFor(earlierDraft, row.earlier, 'muted')}
      {barFor(laterDraft, row.later, 'accent')}
      {unread && <AppText type="detail">{unread}</AppText>}
    </Touchable>
  );
}

const useStyles = themedStyles(colors => ({
  card: {...cardStyle(colors), gap: 4, marginBottom: GUTTER, padding: 12},
  verdict: {
    paddingHorizontal: 8,
    paddingVertical: 2,
    borderRadius: CHIP_RADIUS,
    borderWidth: 1,
  },
  still_raised: {borderColor: colors.accent, backgroundColor: colors.accent},
  new: {borderColor: colors.chip, backgroundColor: colors.chip},
  not_reread: {borderColor: colors.outline, borderStyle: 'dashed'},
  not_raised_again: {borderColor: colors.success},
  bar: {flexDirection: 'row', alignItems: 'center', gap: 8},
  draft: {width: '24%'},
  meter: {flex: 1},
}));
