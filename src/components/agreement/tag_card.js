import {memo} from 'react';
import {View} from 'react-native';
import {t} from '../../locales/i18n';
import {NONE} from '../../rules/filters';
import {themedStyles} from '../../theme/theme';
import {
  fixLine,
  latestText,
  likedShare,
  outcomesOf,
  quoted,
  raisedShare,
  whereText,
} from '../../wording/agreement_text';
import {entryName} from '../../wording/entry_name';
import AppText from '../common/app_text';
import Icon from '../common/icon';
import Meter from '../common/meter';
import Touchable from '../common/touchable';
import TagTitle, {TITLE_LINE} from './tag_title';
import TappableCard from './tappable_card';
import {praiseIfOnly} from './use_open_notes';

// A quote is the latest draft's, a problem before praise, or says that it isn't.
function Quote({card: {quote, isHigh, isFinished, latest, ...card}, lines}) {
  const isOld = latest?.readers === 0 && latest.liked === 0;
  const isPraise =
    !card.onlyPraise && (latest && !isOld ? latest : card).readers === 0;
  return (
    <AppText
      tone={(isPraise && 'praise') || (isFinished ? 'muted' : 'text')}
      numberOfLines={lines}>
      {isOld && `${t('agreement.earlier')} `}
      {isHigh && (
        <AppText type="strong" tone="danger">
          {t('agreement.high')}{' '}
        </AppText>
      )}
      {isPraise && `${t('agreement.praise')} `}
      {quoted(quote)}
    </AppText>
  );
}

// Two lines: the writer's fix, or else a reader's words. A fix for an earlier
// draft shares them with a quote, since it may not have worked.
function Words({card}) {
  const {fixes} = card;
  const isAnswered = fixes.some(fix => !fix.earlier);
  return (
    <>
      {!isAnswered && <Quote card={card} lines={fixes.length > 0 ? 1 : 2} />}
      {fixes.length > 0 && (
        <AppText
          type="label"
          tone={isAnswered ? 'text' : 'muted'}
          numberOfLines={isAnswered ? 2 : 1}>
          {fixes.map(fix => fixLine(fix)).join(' · ')}
        </AppText>
      )}
    </>
  );
}

// Where it is raised, or what became of it, beside the latest draft's figure.
function Standing({card, agreement: {drafts, latest}}) {
  const styles = useStyles();
  const isDone = card.isFinished && card.complete > 0;
  const text = card.isFinished
    ? outcomesOf(card).join(' · ')
    : whereText(card, drafts);
  return (
    <View style={styles.standing}>
      <AppText
        type="detail"
        tone={isDone ? 'success' : 'muted'}
        numberOfLines={1}
        style={styles.where}>
        {text}
      </AppText>
      {latest && (
        <AppText type="label" style={styles.latest}>
          {latestText(card, latest)}
        </AppText>
      )}
    </View>
  );
}

export default memo(function TagCard({
  card,
  agreement,
  onOpen,
  onNeedsDetails,
}) {
  const styles = useStyles();
  const {tag, percent} = card;
  const isUntagged = tag.id === NONE;
  const isWorking = card.onlyPraise && !isUntagged;
  const isQuiet = isUntagged || card.isFinished;
  const name = entryName('tag', tag);
  const notes = t('count.notes', {count: card.notes});
  const [share, counts] = isWorking
    ? [[likedShare(card, agreement.readers)], [notes]]
    : [
        [
          raisedShare(card, agreement.readers),
          t('agreement.percent', {percent}),
        ],
        [notes, t('count.open', {count: card.open})],
      ];
  const liked =
    !isWorking && card.liked > 0 && t('agreement.liked', {count: card.liked});
  const disagree = card.disputed?.length > 0 && t('agreement.disagree');
  const openNotes = () => onOpen({tag, ...praiseIfOnly(card)});

  return (
    <TappableCard
      style={[isQuiet && styles.quiet, isUntagged && styles.untagged]}
      onShown={card.quote || isUntagged ? null : onNeedsDetails}
      onPress={openNotes}>
      <Touchable
        label={[name, ...share, ...counts, liked, disagree]
          .filter(Boolean)
          .join(', ')}
        onPress={openNotes}>
        <View style={TITLE_LINE}>
          <TagTitle name={name} color={tag.color} />
          <AppText
            type="strong"
            tone={isQuiet ? 'muted' : (isWorking && 'praise') || 'text'}>
            {share.join(' · ')}
          </AppText>
        </View>
        <Meter
          percent={percent}
          praised={card.likedPercent}
          tone={isQuiet ? 'muted' : 'accent'}
          style={styles.meter}
        />
        <View style={styles.marks}>
          <AppText type="detail" tone="muted">
            {counts.join(' · ')}
          </AppText>
          {liked && (
            <AppText type="detail" tone="praise">
              <Icon isFilled name="praise" tone="praise" size={11} /> {liked}
            </AppText>
          )}
          {disagree && <AppText type="label">{disagree}</AppText>}
        </View>
      </Touchable>
      {isUntagged && (
        <AppText type="strong" tone="accentText">
          {t('agreement.tagPrompt')}
        </AppText>
      )}
      {card.quote && (
        <>
          <Standing card={card} agreement={agreement} />
          <Words card={card} />
        </>
      )}
    </TappableCard>
  );
});

const useStyles = themedStyles(colors => ({
  quiet: {borderColor: colors.border, backgroundColor: colors.page},
  untagged: {borderColor: colors.outline, borderStyle: 'dashed'},
  meter: {marginTop: 3, marginBottom: 3},
  marks: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 10},
  standing: {flexDirection: 'row', gap: 10},
  where: {flex: 1},
  latest: {maxWidth: '70%'},
}));
