import {memo} from 'react';
import {View} from 'react-native';
import {t} from '../../locales/i18n';
import {CHIP_RADIUS} from '../../theme/metrics';
import {themedStyles} from '../../theme/theme';
import {fixLine, quoted, someOf, whereText} from '../../wording/agreement_text';
import {entryName} from '../../wording/entry_name';
import AppText from '../common/app_text';
import Meter from '../common/meter';
import Touchable from '../common/touchable';
import TagTitle, {TITLE_LINE} from './tag_title';
import TappableCard from './tappable_card';

// The text on each look of a verdict.
const TONES = {
  still_raised: 'onAccent',
  raised_elsewhere: 'accentText',
  new: 'onChip',
  progress: 'success',
};

const shareText = share =>
  t(share.of > 0 ? 'comparison.share' : 'comparison.noNotes', share);

// What one draft's readers said. With no problem, its quote is praise.
function Round({draft, side, tone, hasSections}) {
  const styles = useStyles();
  return (
    <>
      <View style={styles.roundLine}>
        <AppText type="label" style={styles.shrinking}>
          {t('comparison.round', {
            draft: entryName('draft', draft),
            share: shareText(side),
          })}
        </AppText>
        <AppText type="detail" tone="muted" style={styles.shrinking}>
          {whereText(side, [draft]) ??
            (hasSections && side.readers > 0 && entryName('section', null))}
        </AppText>
      </View>
      <Meter percent={side.percent} tone={tone} style={styles.meter} />
      {side.quote && (
        <AppText tone={side.readers > 0 ? 'text' : 'praise'} numberOfLines={2}>
          {side.readers === 0 && `${t('agreement.praise')} `}
          {quoted(side.quote)}
        </AppText>
      )}
    </>
  );
}

function evidenceLines({verdict, evidence, later: {liked}, unread}, later) {
  const {notes, complete, declined, readBoth, readThere} = evidence;
  const draft = entryName('draft', later);
  const sections = someOf(unread.filter(Boolean), section =>
    entryName('section', section),
  );
  const read = t(
    verdict === 'new' ? 'comparison.readEarlier' : 'comparison.readLater',
    evidence,
  );
  // Someone who stopped before that part is silent for another reason.
  const stoppedShort = readThere < readBoth && verdict !== 'section_cut';
  return [
    sections && t('comparison.unread', {draft, sections}),
    unread.includes(null) && t('comparison.unreadWhole', {draft}),
    liked > 0 && t('comparison.liked', {count: liked}),
    stoppedShort ? t('comparison.readThere', {read, readThere}) : read,
    [
      t('comparison.completed', {complete, count: notes}),
      declined > 0 && t('notes.declinedCount', {count: declined}),
    ]
      .filter(Boolean)
      .join(' · '),
  ].filter(Boolean);
}

export default memo(function ComparisonRow({
  row,
  comparison,
  onOpen,
  onNeedsDetails,
}) {
  const {earlier, later, hasSections} = comparison;
  const styles = useStyles();
  const name = entryName('tag', row.tag);
  const verdict = t(`comparison.verdict.${row.verdict}`);
  // Silence alone is no progress.
  const isProgress =
    row.verdict === 'now_praised' ||
    (row.verdict === 'not_raised_again' && row.evidence.complete > 0);
  const look = isProgress ? 'progress' : row.verdict;
  const label = t('comparison.row', {
    tag: name,
    earlier: shareText(row.earlier),
    later: shareText(row.later),
    verdict,
  });
  const openNotes = () =>
    onOpen({tag: row.tag, draft: earlier.id, laterDraft: later.id});
  return (
    <TappableCard
      style={styles.card}
      onShown={'quote' in row.later ? null : onNeedsDetails}
      onPress={openNotes}>
      <View style={TITLE_LINE}>
        <Touchable label={label} style={styles.title} onPress={openNotes}>
          <TagTitle name={name} color={row.tag.color} />
        </Touchable>
        <AppText
          aria-hidden
          type="label"
          tone={TONES[look] ?? 'muted'}
          style={[styles.verdict, styles[look]]}>
          {verdict}
        </AppText>
      </View>
      <Round
        hasSections={hasSections}
        draft={earlier}
        side={row.earlier}
        tone="muted"
      />
      {row.fix && (
        <AppText type="label" numberOfLines={2}>
          {fixLine(row.fix)}
        </AppText>
      )}
      <Round
        hasSections={hasSections}
        draft={later}
        side={row.later}
        tone="accent"
      />
      <AppText type="detail" tone="muted" style={styles.evidence}>
        {evidenceLines(row, later).join('\n')}
      </AppText>
    </TappableCard>
  );
});

const useStyles = themedStyles(colors => ({
  card: {paddingTop: 2, paddingBottom: 10},
  title: {flexGrow: 1, maxWidth: '100%', marginBottom: -8},
  shrinking: {flexShrink: 1},
  verdict: {
    maxWidth: '100%',
    marginTop: 8,
    paddingHorizontal: 8,
    paddingVertical: 2,
    overflow: 'hidden',
    borderRadius: CHIP_RADIUS,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  still_raised: {borderColor: colors.accent, backgroundColor: colors.accent},
  raised_elsewhere: {borderColor: colors.accent},
  new: {borderColor: colors.chip, backgroundColor: colors.chip},
  not_reread: {borderStyle: 'dashed'},
  progress: {borderColor: colors.success},
  roundLine: {...TITLE_LINE, marginTop: 8},
  meter: {marginVertical: 2},
  evidence: {marginTop: 8},
}));
