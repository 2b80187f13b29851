import {memo} from 'react';
import {View} from 'react-native';
import {t} from '../../locales/i18n';
import {NONE} from '../../rules/filters';
import {themedStyles} from '../../theme/theme';
import {
  disputeText,
  likedShare,
  placesOf,
  quoted,
  raisedShare,
  someNames,
  whereText,
} from '../../wording/agreement_text';
import {entryName} from '../../wording/entry_name';
import AppText from '../common/app_text';
import Icon from '../common/icon';
import Meter from '../common/meter';
import Touchable from '../common/touchable';
import Fact from './fact';
import TagTitle, {TITLE_LINE} from './tag_title';
import TappableCard from './tappable_card';

const MOST_NAMES = 8;

// What the readers said, who they are and where it applies.
function Evidence({card, agreement: {rows, silent, sectionsChosen}}) {
  const styles = useStyles();
  const {tag, quote, isHigh, raisers, likers} = card;
  const places = placesOf(card, rows);
  const readers = raisers.length > 0 ? raisers : likers;
  return (
    <>
      <AppText
        tone={card.isFinished ? 'muted' : 'text'}
        numberOfLines={tag.fix ? 1 : 2}
        style={styles.quote}>
        {isHigh && (
          <AppText type="strong" tone="danger">
            {t('agreement.high')}{' '}
          </AppText>
        )}
        {quoted(quote)}
      </AppText>
      <Fact icon="readers" numberOfLines={2}>
        {someNames('reader', readers, MOST_NAMES)}
      </Fact>
      {places.length > 0 && sectionsChosen !== 1 && (
        <Fact icon="location" numberOfLines={2}>
          {whereText(places, readers.length)}
        </Fact>
      )}
      {sectionsChosen > 0 && silent > 0 && (
        <Fact icon="project">{t('agreement.silent', {count: silent})}</Fact>
      )}
      {card.disputed.length > 0 && (
        <Fact icon="disagree" type="label" tone="text" numberOfLines={2}>
          {disputeText(card, rows)}
        </Fact>
      )}
      {Boolean(tag.fix) && (
        <Fact icon="fix" type="label" tone="text" numberOfLines={2}>
          {t('agreement.fix', {text: tag.fix.replace(/\s+/g, ' ')})}
        </Fact>
      )}
    </>
  );
}

// What became of a finished card's notes. Won't change is never called complete.
function Outcome({card: {complete, declined}}) {
  const styles = useStyles();
  return (
    <View style={styles.facts}>
      {complete > 0 && (
        <Fact icon="complete" type="label" tone="success">
          {t('count.complete', {count: complete})}
        </Fact>
      )}
      {declined > 0 && (
        <Fact icon="declined" type="label">
          {t('notes.declinedCount', {count: declined})}
        </Fact>
      )}
    </View>
  );
}

export default memo(function TagCard({card, agreement, onOpen}) {
  const styles = useStyles();
  const {tag, percent, liked, isFinished} = card;
  const isUntagged = tag.id === NONE;
  const isWorking = card.onlyPraise && !isUntagged;
  const isQuiet = isUntagged || isFinished;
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
  const praise = [
    !isWorking && liked > 0 && t('agreement.liked', {count: liked}),
    !isUntagged && card.disputed.length > 0 && t('agreement.disagree'),
  ].filter(Boolean);
  const openNotes = () => onOpen({tag: tag.id});

  return (
    <TappableCard
      style={[isQuiet && styles.quiet, isUntagged && styles.untagged]}
      onPress={openNotes}>
      <Touchable
        label={[name, ...share, ...counts, ...praise].join(', ')}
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
        <View style={styles.facts}>
          <AppText type="detail" tone="muted">
            {counts.join(' · ')}
          </AppText>
          {!isWorking && liked > 0 && (
            <Fact icon="praise" tone="praise">
              {t('agreement.liked', {count: liked})}
            </Fact>
          )}
        </View>
      </Touchable>
      {isUntagged ? (
        <View style={styles.prompt}>
          <AppText type="strong" tone="accentText">
            {t('agreement.tagPrompt')}
          </AppText>
          <Icon name="forward" tone="accentText" size={18} />
        </View>
      ) : (
        <>
          {isFinished && <Outcome card={card} />}
          <Evidence card={card} agreement={agreement} />
        </>
      )}
    </TappableCard>
  );
});

const useStyles = themedStyles(colors => ({
  quiet: {borderColor: colors.border, backgroundColor: colors.page},
  untagged: {borderColor: colors.outline, borderStyle: 'dashed'},
  meter: {marginTop: 6, marginBottom: 5},
  facts: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 10},
  quote: {marginVertical: 2},
  prompt: {flexDirection: 'row', alignItems: 'center', marginTop: 4},
}));
