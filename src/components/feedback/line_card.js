import {observer} from 'mobx-react';
import {useLayoutEffect, useRef, useState} from 'react';
import {View} from 'react-native';
import {t} from '../../locales/i18n';
import {cardStyle} from '../../theme/card';
import {themedStyles} from '../../theme/theme';
import Button from '../common/button';
import Field from '../common/field';
import IconButton from '../common/icon_button';
import Input from '../common/input';
import ProblemText from '../common/problem_text';
import LineControls from './line_controls';

export default observer(function LineCard({line, number, sections, tags}) {
  const styles = useStyles();
  const input = useRef();
  const {form, summary_problem: problem, wants_focus: wantsFocus} = line;
  // Once shown it stays, or it would vanish under the cursor when emptied.
  const [hasComment, setHasComment] = useState(false);
  if (line.comment !== '' && !hasComment) {
    setHasComment(true);
  }

  useLayoutEffect(() => {
    if (wantsFocus) {
      input.current.focus();
      line.update({wants_focus: false});
    }
  }, [line, wantsFocus]);

  return (
    <View style={[styles.card, !line.is_valid && styles.invalid]}>
      <View style={styles.row}>
        <Input
          ref={input}
          multiline
          scrollEnabled={false}
          enterKeyHint="next"
          label={t('feedback.line.summary', {number})}
          placeholder={t(
            number === 1 ? 'feedback.line.firstHint' : 'feedback.line.hint',
          )}
          aria-invalid={problem !== null}
          value={line.summary}
          style={styles.summary}
          onChangeText={text => form.typeSummary(line, text, sections)}
          onReturn={() => form.continueAfter(line)}
        />
        <IconButton
          icon="close"
          size={18}
          tone="muted"
          label={t('feedback.line.remove', {number})}
          onPress={() => form.remove(line)}
        />
      </View>
      <ProblemText problem={problem} style={styles.inset} />
      {problem?.reason === 'too_long' && (
        <Button
          kind="link"
          title={t('feedback.line.overflow')}
          style={styles.overflow}
          onPress={line.moveOverflowToComment}
        />
      )}
      {hasComment && (
        <Field
          isTall
          label={t('feedback.line.comment', {number})}
          value={line.comment}
          problem={line.comment_problem}
          style={styles.inset}
          onChangeText={comment => line.update({comment})}
        />
      )}
      <LineControls
        line={line}
        number={number}
        sections={sections}
        tags={tags}
      />
    </View>
  );
});

const useStyles = themedStyles(colors => ({
  card: {...cardStyle(colors), marginBottom: 10},
  invalid: {borderColor: colors.danger},
  row: {flexDirection: 'row', alignItems: 'flex-start'},
  summary: {
    flex: 1,
    paddingLeft: 12,
    paddingTop: 12,
    paddingBottom: 6,
    borderRadius: 11,
  },
  inset: {paddingHorizontal: 12, paddingVertical: 4},
  overflow: {alignSelf: 'flex-start', marginLeft: 4},
}));
