import {observer} from 'mobx-react';
import {useLayoutEffect, useRef} from 'react';
import {Keyboard, View} from 'react-native';
import {withOverflowInComment} from '../../intake/lines';
import {t} from '../../locales/i18n';
import {fieldName, problemsOf} from '../../stores/models/FeedbackEditor';
import {continueAfter} from '../../stores/use_cases/feedback_lines';
import {typeSummary} from '../../stores/use_cases/pasting';
import {cardStyle} from '../../theme/card';
import {themedStyles} from '../../theme/theme';
import AppText from '../common/app_text';
import Button from '../common/button';
import Input from '../common/input';
import ProblemText from '../common/problem_text';
import LineControls, {LineComment, LineTagFinder} from './line_controls';
import LineMarks from './line_marks';
import RunHeading from './run_heading';

// The card's border shows the focus. Inline, this outranks the page's own rule.
const NO_FOCUS_RING = {outlineWidth: 0};

// At rest a line is its text and one row. `runLength` is set on the first line
// of a run, which has the section above it.
export default observer(function LineCard({
  form,
  catalog,
  line,
  number,
  runLength,
  isActive,
  isTagging,
  wantsFocus,
  onPasted,
}) {
  const styles = useStyles();
  const input = useRef();
  const {key} = line;
  const problems = problemsOf(line);
  const isFaulty = Object.values(problems).some(Boolean);
  const isOpen = isActive || isFaulty;
  const hasFinder = isTagging || line.typed_tag !== '';
  const parts = {form, catalog, draftId: form.draftId, line, number};

  useLayoutEffect(() => {
    if (wantsFocus) {
      input.current.focus();
      form.update({focus_key: null});
    }
  }, [form, wantsFocus]);

  function change(text) {
    typeSummary(form, catalog, key, text);
    if (form.active_key !== key) {
      // A paste has become lines, which the keyboard would cover.
      Keyboard.dismiss();
      onPasted(number - 1);
    }
  }

  return (
    <>
      {runLength > 0 && <RunHeading {...parts} length={runLength} />}
      <View
        style={[
          styles.card,
          isActive && styles.active,
          isFaulty && styles.invalid,
        ]}>
        <Input
          ref={input}
          multiline
          longest={Infinity}
          scrollEnabled={false}
          enterKeyHint="next"
          label={t('feedback.line.summary', {number})}
          placeholder={
            line.summary === ''
              ? t(`feedback.line.${number === 1 ? 'firstHint' : 'hint'}`)
              : undefined
          }
          aria-invalid={problems.summary !== null}
          value={line.summary}
          style={[styles.summary, NO_FOCUS_RING]}
          onFocus={() => {
            // After a new focus, the same text again is a paste of its own.
            form.update({last_paste: null});
            form.activate(key);
          }}
          onChangeText={change}
          onReturn={cursor => continueAfter(form, key, cursor)}
          onRevealed={form.revealOf(fieldName(line, 'summary'))}
        />
        {problems.summary && (
          <ProblemText problem={problems.summary} style={styles.problem} />
        )}
        {problems.summary?.reason === 'too_long' && (
          <Button
            kind="link"
            title={t('feedback.line.overflow')}
            style={styles.overflow}
            onPress={() => form.editLine(key, withOverflowInComment(line))}
          />
        )}
        {isOpen ? (
          <LineComment {...parts} />
        ) : (
          line.comment !== '' && (
            <AppText
              type="detail"
              tone="muted"
              numberOfLines={1}
              style={styles.comment}>
              {line.comment}
            </AppText>
          )
        )}
        <LineMarks {...parts} isOpen={isOpen} isTagging={isTagging} />
        {hasFinder && <LineTagFinder {...parts} isTagging={isTagging} />}
        {isOpen && <LineControls {...parts} startsRun={runLength > 0} />}
      </View>
    </>
  );
});

const useStyles = themedStyles(colors => ({
  card: {...cardStyle(colors), marginBottom: 7},
  active: {borderColor: colors.accentText},
  invalid: {borderColor: colors.danger},
  // The row below starts in the padding.
  summary: {
    paddingHorizontal: 12,
    paddingTop: 12,
    paddingBottom: 10,
    marginBottom: -9,
  },
  problem: {paddingHorizontal: 12, paddingTop: 6},
  comment: {paddingHorizontal: 12, paddingTop: 2},
  overflow: {alignSelf: 'flex-start', marginLeft: 4},
}));
