import isEqual from 'lodash/isEqual';
import {observer} from 'mobx-react';
import {memo, useContext, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {t} from '../../locales/i18n';
import {sectionIdsOf} from '../../rules/note_fields';
import {fieldName, problemsOf} from '../../stores/models/FeedbackEditor';
import {
  continueAfter,
  finishTagging,
  giveLine,
  joinWithAbove,
  removeLine,
  setTag,
} from '../../stores/use_cases/feedback_lines';
import {sectionsIn} from '../../wording/form_sections';
import Field from '../common/field';
import IconButton from '../common/icon_button';
import Input from '../common/input';
import Pill from '../common/pill';
import ProblemText from '../common/problem_text';
import {nameIn, pickForForm, pickPriority} from '../sheets/pickers';
import TagFinder from '../tags/tag_finder';
import {askToMoveLines} from './run_heading';
import {SuggesterContext} from './suggester_context';

const named = (label, value) => (value ? `${label}, ${value}` : label);

// What each further field of a line has in common.
const bind = (form, line, field) => ({
  onFocus: () => form.activate(line.key),
  onRevealed: form.revealOf(fieldName(line, field)),
});

export const LineComment = observer(function Comment({form, line, number}) {
  // Once shown it stays, or it would vanish under the cursor when emptied.
  const [isShown, setIsShown] = useState(false);
  if (line.comment !== '' && !isShown) {
    setIsShown(true);
  }
  return (
    isShown && (
      <Field
        multiline
        label={t('feedback.line.comment', {number})}
        value={line.comment}
        problem={problemsOf(line).comment}
        style={styles.comment}
        onChangeText={comment => form.editLine(line.key, {comment})}
        {...bind(form, line, 'comment')}
      />
    )
  );
});

// It stays in view for as long as it holds text.
export const LineTagFinder = observer(function Finder({form, line, isTagging}) {
  const tags = useContext(SuggesterContext)?.tags ?? [];
  const {key} = line;

  function take(name, {isChip} = {}) {
    setTag(form, key, name, true);
    form.editLine(key, {typed_tag: ''});
    form.update({held_key: null, active_key: key, is_tagging: !isChip});
  }

  function type(text) {
    form.update({known_tags: tags});
    form.editLine(key, {typed_tag: text});
  }

  return (
    <View style={styles.finder}>
      <TagFinder
        autoFocus={isTagging}
        tags={tags}
        listed={line.tags}
        text={line.typed_tag}
        onChangeText={type}
        onPick={take}
        onDone={() => [finishTagging(form), form.focus(key)]}
        {...bind(form, line, 'tag')}
        onFocus={() => form.activate(key, true)}
      />
      {form.has_tried_saving && line.typed_tag !== '' && (
        <ProblemText problem={{message: t('feedback.line.typedTag')}} />
      )}
    </View>
  );
});

// The controls of the line being worked on.
const LineControls = observer(function Controls({
  form,
  catalog,
  draftId,
  line,
  number,
  startsRun,
}) {
  const {key} = line;
  const priority = line.priority !== 'none' && t(`priority.${line.priority}`);
  const reader = line.reader && nameIn(catalog, 'reader', line.reader.id);
  const sectionLabel = t(
    startsRun ? 'feedback.line.ownSection' : 'feedback.line.section',
    {number},
  );

  async function choosePriority() {
    const chosen = await pickPriority(line.priority);
    form.editLine(key, {priority: chosen ?? line.priority});
  }

  const chooseReader = () =>
    pickForForm(
      form,
      'reader',
      line.reader ? line.reader.id : form.readerId,
      id => giveLine(form, key, id),
    );

  return (
    <>
      <View style={styles.row}>
        <Pill
          text={t('facet.section')}
          label={named(
            sectionLabel,
            sectionsIn(catalog, draftId, sectionIdsOf(line)),
          )}
          onPress={() => askToMoveLines(form, line, 1)}
        />
        <Pill
          text={priority || t('priority.title')}
          label={named(t('feedback.line.priority', {number}), priority)}
          onPress={choosePriority}
        />
        <Input
          label={t('feedback.line.location', {number})}
          placeholder={t('feedback.line.locationHint')}
          value={line.location}
          style={styles.location}
          onChangeText={location => form.editLine(key, {location})}
          onReturn={() => continueAfter(form, key)}
          {...bind(form, line, 'location')}
        />
        <View style={styles.buttons}>
          <IconButton
            icon="reader"
            size={18}
            tone={reader ? 'accentText' : 'muted'}
            label={named(t('feedback.line.reader', {number}), reader)}
            onPress={chooseReader}
          />
          {number > 1 && (
            <IconButton
              icon="join"
              size={18}
              tone="muted"
              label={t('feedback.line.join', {number})}
              onPress={() => joinWithAbove(form, key)}
            />
          )}
          <IconButton
            icon="close"
            size={18}
            tone="muted"
            label={t('feedback.line.remove', {number})}
            onPress={() => removeLine(form, key)}
          />
        </View>
      </View>
      <ProblemText problem={problemsOf(line).location} style={styles.problem} />
    </>
  );
});

// Typing a summary does not draw them again.
const withoutSummary = props => ({
  ...props,
  line: {...props.line, summary: ''},
});

export default memo(
  props => <LineControls {...props} />,
  (a, b) => isEqual(withoutSummary(a), withoutSummary(b)),
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    paddingLeft: 12,
  },
  buttons: {flexDirection: 'row', marginLeft: 'auto'},
  location: {flexGrow: 1, flexBasis: 48, width: 48, paddingHorizontal: 4},
  comment: {paddingHorizontal: 12, paddingTop: 10},
  finder: {paddingHorizontal: 12, paddingTop: 2},
  problem: {paddingHorizontal: 12, paddingBottom: 8},
});
