import {View} from 'react-native';
import {t} from '../../locales/i18n';
import {CHIP_RADIUS} from '../../theme/metrics';
import {themedStyles} from '../../theme/theme';
import {entryName} from '../../utils/entry_name';
import AppText from '../common/app_text';
import Meter from '../common/meter';
import Touchable from '../common/touchable';
import TagTitle, {TITLE_LINE} from './tag_title';
import TappableCard from './tappable_card';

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
            .map(section => entryName('section', section))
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
    <TappableCard style={styles.card} onPress={onPress}>
      <View style={TITLE_LINE}>
        <Touchable
          label={t('comparison.row', {tag: row.tag.name, ...shares, verdict})}
          style={styles.title}
          onPress={onPress}>
          <TagTitle name={row.tag.name} color={row.tag.color} />
        </Touchable>
        <View aria-hidden style={[styles.verdict, styles[row.verdict]]}>
          <AppText type="label" tone={VERDICT_TONES[row.verdict]}>
            {verdict}
          </AppText>
        </View>
      </View>
      <View aria-hidden style={styles.bars}>
        <AppText type="strong">{t('comparison.change', shares)}</AppText>
        {barFor(earlierDraft, row.earlier, 'muted')}
        {barFor(laterDraft, row.later, 'accent')}
      </View>
      {unread && <AppText type="detail">{unread}</AppText>}
    </TappableCard>
  );
}

const useStyles = themedStyles(colors => ({
  card: {paddingTop: 2},
  title: {flexGrow: 1, maxWidth: '100%'},
  bars: {gap: 4, marginTop: -4},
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
