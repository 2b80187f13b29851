import {StyleSheet, View} from 'react-native';
import {t} from '../../locales/i18n';
import {loadOpenNotesOfTag} from '../../stores/use_cases/agreement';
import {setStatus} from '../../stores/use_cases/notes';
import {
  disputeText,
  outcomesOf,
  quoted,
  raisedShare,
  sectionsLine,
  someOf,
} from '../../wording/agreement_text';
import {entryName} from '../../wording/entry_name';
import AppText from '../common/app_text';
import Button from '../common/button';
import {ask} from '../sheets/prompts';
import MyFix from '../tags/my_fix';

// Closing a note closes it under each of its tags, so that is asked about.
async function decline(query) {
  const {own, shared, others} = await loadOpenNotesOfTag(query);
  const ids = {own, all: [...own, ...shared]};
  const choiceOf = (id, kind) => ({
    id,
    kind,
    title: t(`agreement.shared.${id}`, {count: ids[id].length}),
  });
  const answer =
    shared.length === 0
      ? 'own'
      : await ask({
          title: t('agreement.shared.title', {count: shared.length}),
          message: t('agreement.shared.message', {
            count: shared.length,
            names: someOf(others, tag => quoted(entryName('tag', tag))),
          }),
          choices: [
            ...(own.length > 0 ? [choiceOf('own', 'primary')] : []),
            choiceOf('all', 'secondary'),
          ],
        });
  if (answer) {
    await setStatus(ids[answer], 'declined');
  }
}

// What a card has no room for.
function Facts({summary}) {
  const {readers, of, silent, likers} = summary;
  const lines = [
    readers > 0 &&
      [raisedShare(summary, of), ...outcomesOf(summary)].join(' · '),
    sectionsLine(summary),
    disputeText(summary),
    silent > 0 && t('agreement.silent', {count: silent}),
  ].filter(Boolean);
  return (
    <>
      <AppText type="detail" tone="muted" style={styles.facts}>
        {lines.join('\n')}
      </AppText>
      {likers.length > 0 && (
        <AppText type="detail" tone="praise">
          {t('agreement.likedBy', {
            count: likers.length,
            names: someOf(likers, reader => entryName('reader', reader)),
          })}
        </AppText>
      )}
    </>
  );
}

// Above a tag's notes: how it stands, and what the writer will do, or that they
// won't. `summary` is what `readTagSummary` gave for `query`.
export default function TagDecisions({summary, query, onShowPraise}) {
  return (
    <>
      <Facts summary={summary} />
      {summary.hidesPraise && (
        <Button
          kind="link"
          title={t('agreement.showPraise')}
          style={styles.link}
          onPress={onShowPraise}
        />
      )}
      <MyFix fields={summary.fields} />
      {summary.open > 0 && (
        <View style={styles.decline}>
          <Button
            kind="secondary"
            icon="declined"
            title={t('status.declined')}
            onPress={() => decline(query)}
          />
          <AppText type="detail" tone="muted" style={styles.effect}>
            {t('notes.declineOpen', {count: summary.open})}
          </AppText>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  facts: {paddingTop: 10},
  link: {alignSelf: 'flex-start', paddingHorizontal: 0},
  decline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 10,
    paddingBottom: 4,
  },
  effect: {flex: 1, minWidth: 120},
});
