import {observer} from 'mobx-react';
import {useLayoutEffect, useRef} from 'react';
import {Keyboard, View} from 'react-native';
import {t} from '../../locales/i18n';
import {cardStyle} from '../../theme/card';
import {themedStyles} from '../../theme/theme';
import AppText from '../common/app_text';
import Button from '../common/button';
import Input from '../common/input';
import ProblemText from '../common/problem_text';
import {askWhoseMessages} from './ask_whose';
import LineControls, {LineComment} from './line_controls';
import LineMarks from './line_marks';
import RunHeading from './run_heading';

// The card's border shows the focus. Inline, this outranks the page's own rule.
const NO_FOCUS_RING = {outlineWidth: 0};

// At rest a line is its text and one row. `runLength` is set on the first line
// of a run, which has the section above it, and `hintLength` likewise.
export default observer(function LineCard({
  form,
  line,
  number,
  runLength,
  hintLength,
  sections,
  onPasted,
}) {
  const styles = useStyles();
  const input = useRef();
  const {wants_focus: wantsFocus, faulty_field: fault} = line;
  const problem = line.summary_problem;
  const isOpen = line.is_active || Boolean(fault);
  const parts = {form, line, number};

  useLayoutEffect(() => {
    if (wantsFocus) {
      input.current.focus();
      line.update({wants_focus: false});
    }
  }, [line, wantsFocus]);

  function change(text) {
    const chat = form.typeSummary(line, text, sections);
    if (chat) {
      askWhoseMessages(form, chat);
    } else if (!line.is_active) {
      // A paste has become lines, which the keyboard would cover.
      Keyboard.dismiss();
      onPasted(number - 1);
    }
  }

  return (
    <View>
      <RunHeading
        {...parts}
        length={runLength}
        hintLength={hintLength}
        sections={sections}
      />
      <View
        style={[
          styles.card,
          line.is_active && styles.active,
          fault && styles.invalid,
        ]}>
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
          style={[styles.summary, NO_FOCUS_RING]}
          onFocus={() => {
            form.forgetPaste();
            form.activate(line);
          }}
          onChangeText={change}
          onReturn={cursor => form.continueAfter(line, cursor)}
          onRevealed={form.revealOf(line.nameOf('summary'))}
        />
        <ProblemText problem={problem} style={styles.problem} />
        {problem?.reason === 'too_long' && (
          <Button
            kind="link"
            title={t('feedback.line.overflow')}
            style={styles.overflow}
            onPress={line.moveOverflowToComment}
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
        <LineMarks {...parts} isOpen={isOpen} />
        {isOpen && (
          <LineControls
            {...parts}
            startsRun={runLength > 0}
            sections={sections}
          />
        )}
      </View>
    </View>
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
