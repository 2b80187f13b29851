import truncate from 'lodash/truncate';
import {useState} from 'react';
import {View} from 'react-native';
import {t} from '../../locales/i18n';
import {cardStyle} from '../../theme/card';
import {GUTTER} from '../../theme/metrics';
import {themedStyles} from '../../theme/theme';
import GroupHeading from '../cells/group_heading';
import AppText from '../common/app_text';
import Button from '../common/button';
import FeedbackRow from '../feedback/feedback_row';

const OPENING_LINES = 6;
const OPENING_LENGTH = 240;

const openingOf = text =>
  truncate(text.slice(0, 4 * OPENING_LENGTH), {
    length: OPENING_LENGTH,
    separator: ' ',
    omission: '',
  })
    .split('\n', OPENING_LINES)
    .join('\n');

function OriginalText({text}) {
  const styles = useStyles();
  const [isWhole, setIsWhole] = useState(false);
  const opening = openingOf(text);
  const isLong = opening !== text;
  return (
    <View style={styles.card}>
      <AppText selectable>
        {isLong && !isWhole ? `${opening.trimEnd()} …` : text}
      </AppText>
      {isLong && (
        <Button
          kind="link"
          title={t(isWhole ? 'readers.showLess' : 'readers.showAll')}
          aria-expanded={isWhole}
          onPress={() => setIsWhole(!isWhole)}
        />
      )}
    </View>
  );
}

// What a reader sent, in their own words, the latest first. `found` has
// more than the `count` to show if there are earlier ones.
export default function ReaderFeedback({found, count, onEarlier}) {
  const styles = useStyles();
  return (
    found.length > 0 && (
      <View style={styles.all}>
        <GroupHeading title={t('readers.feedback')} />
        {found.slice(0, count).map(feedback => (
          <View key={feedback.id}>
            <FeedbackRow feedback={feedback} />
            {feedback.sourceText !== '' && (
              <OriginalText text={feedback.sourceText} />
            )}
          </View>
        ))}
        {found.length > count && (
          <Button
            kind="link"
            title={t('readers.earlier')}
            onPress={onEarlier}
          />
        )}
      </View>
    )
  );
}

const useStyles = themedStyles(colors => ({
  all: {marginTop: -GUTTER, paddingBottom: GUTTER},
  card: {...cardStyle(colors), padding: 12, marginBottom: 5},
}));
