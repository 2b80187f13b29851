import {View} from 'react-native';
import {t} from '../../locales/i18n';
import {CHIP_RADIUS} from '../../theme/metrics';
import {themedStyles} from '../../theme/theme';
import {someNames} from '../../wording/agreement_text';
import {entryName} from '../../wording/entry_name';
import AppText from '../common/app_text';
import Icon from '../common/icon';
import Meter from '../common/meter';
import Touchable from '../common/touchable';
import Fact from './fact';
import TagTitle, {TITLE_LINE} from './tag_title';
import TappableCard from './tappable_card';

const MOST_SECTIONS = 6;

// The text on each look of a verdict.
const TONES = {
  still_raised: 'onAccent',
  new: 'onChip',
  not_reread: 'muted',
  not_raised_again: 'muted',
  progress: 'success',
};

const shareText = share =>
  t(share.of > 0 ? 'comparison.share' : 'comparison.noNotes', share);

function Verdict({row: {verdict, isProgress}}) {
  const styles = useStyles();
  const look = isProgress ? 'progress' : verdict;
  return (
    <View aria-hidden style={[styles.verdict, styles[look]]}>
      {isProgress && <Icon name="check" tone="success" size={14} />}
      <AppText type="label" tone={TONES[look]} style={styles.shrinking}>
        {t(`comparison.verdict.${verdict}`)}
      </AppText>
    </View>
  );
}

// The name is over the bar, so that a long one has the card's whole width.
function DraftBar({draft, share, tone}) {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <View style={styles.barLabel}>
        <AppText type="detail" style={styles.shrinking}>
          {entryName('draft', draft)}
        </AppText>
        <AppText type="label" style={styles.rigid}>
          {shareText(share)}
        </AppText>
      </View>
      <Meter percent={share.percent} tone={tone} />
    </View>
  );
}

function Evidence({row: {verdict, evidence, liked, unread}, later}) {
  const {notes, complete, declined} = evidence;
  const draft = entryName('draft', later);
  const sections = unread.filter(Boolean);
  const outcome = [
    t('comparison.completed', {complete, count: notes}),
    declined > 0 && t('notes.declinedCount', {count: declined}),
  ];
  return (
    <>
      {sections.length > 0 && (
        <Fact icon="info" tone="text">
          {t('comparison.unread', {
            draft,
            sections: someNames('section', sections, MOST_SECTIONS),
          })}
        </Fact>
      )}
      {unread.includes(null) && (
        <Fact icon="info" tone="text">
          {t('comparison.unreadWhole', {draft})}
        </Fact>
      )}
      {liked > 0 && (
        <Fact icon="praise" tone="praise">
          {t('comparison.liked', {count: liked})}
        </Fact>
      )}
      <Fact icon="readers">
        {t(
          verdict === 'new' ? 'comparison.readEarlier' : 'comparison.readLater',
          evidence,
        )}
      </Fact>
      <Fact icon={complete > 0 ? 'complete' : 'open'}>
        {outcome.filter(Boolean).join(' · ')}
      </Fact>
    </>
  );
}

export default function ComparisonRow({row, earlier, later, onPress}) {
  const styles = useStyles();
  const name = entryName('tag', row.tag);
  const label = t('comparison.row', {
    tag: name,
    earlier: shareText(row.earlier),
    later: shareText(row.later),
    verdict: t(`comparison.verdict.${row.verdict}`),
  });
  return (
    <TappableCard style={styles.card} onPress={onPress}>
      <View style={TITLE_LINE}>
        <Touchable label={label} style={styles.title} onPress={onPress}>
          <TagTitle name={name} color={row.tag.color} />
        </Touchable>
        <Verdict row={row} />
      </View>
      <View aria-hidden style={styles.bars}>
        <DraftBar draft={earlier} share={row.earlier} tone="muted" />
        <DraftBar draft={later} share={row.later} tone="accent" />
      </View>
      <Evidence row={row} later={later} />
    </TappableCard>
  );
}

const useStyles = themedStyles(colors => ({
  card: {paddingTop: 2},
  title: {flexGrow: 1, maxWidth: '100%'},
  rigid: {flexShrink: 0},
  shrinking: {flexShrink: 1},
  verdict: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    maxWidth: '100%',
    paddingHorizontal: 8,
    paddingVertical: 2,
    borderRadius: CHIP_RADIUS,
    borderWidth: 1,
  },
  still_raised: {borderColor: colors.accent, backgroundColor: colors.accent},
  new: {borderColor: colors.chip, backgroundColor: colors.chip},
  not_reread: {borderColor: colors.outline, borderStyle: 'dashed'},
  not_raised_again: {borderColor: colors.outline},
  progress: {borderColor: colors.success},
  bars: {gap: 5, marginBottom: 6},
  bar: {gap: 1},
  barLabel: {flexDirection: 'row', justifyContent: 'space-between', gap: 12},
}));
