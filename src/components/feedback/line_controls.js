import {observer} from 'mobx-react';
import {useContext, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {t} from '../../locales/i18n';
import Field from '../common/field';
import IconButton from '../common/icon_button';
import Input from '../common/input';
import Pill from '../common/pill';
import ProblemText from '../common/problem_text';
import {pickPriority} from '../sheets/pickers';
import TagFinder from '../tags/tag_finder';
import {askToMoveLines, sectionNameOf} from './run_heading';
import {SuggesterContext} from './suggester_context';

const named = (label, value) => (value ? `${label}, ${value}` : label);

// What each further field of a line has in common.
const bind = (form, line, field) => ({
  onFocus: () => form.activate(line),
  onRevealed: form.revealOf(line.nameOf(field)),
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
        problem={line.comment_problem}
        style={styles.comment}
        onChangeText={comment => line.update({comment})}
        {...bind(form, line, 'comment')}
      />
    )
  );
});

const LineTagFinder = observer(function Finder({form, line}) {
  const tags = useContext(SuggesterContext)?.tags ?? [];

  function take(name, {isChip} = {}) {
    form.releaseSuggestions();
    line.setTag(name, true);
    line.update({typed_tag: '', is_tagging: !isChip});
  }

  function finish() {
    line.finishTagging();
    form.focus(line);
  }

  return (
    <View style={styles.finder}>
      <TagFinder
        autoFocus={line.is_tagging}
        tags={tags}
        listed={line.tags}
        text={line.typed_tag}
        onChangeText={text => line.update({typed_tag: text, known_tags: tags})}
        onPick={take}
        onDone={finish}
        {...bind(form, line, 'tag')}
      />
    </View>
  );
});

// The controls of the line being worked on. They do not read the summary, so
// typing that never draws them again.
export default observer(function LineControls({
  form,
  line,
  number,
  startsRun,
  sections,
}) {
  const priority = line.priority !== 'none' && t(`priority.${line.priority}`);
  const sectionLabel = t(
    startsRun ? 'feedback.line.ownSection' : 'feedback.line.section',
    {number},
  );

  async function choosePriority() {
    line.update({
      priority: (await pickPriority(line.priority)) ?? line.priority,
    });
  }

  return (
    <View>
      {(line.is_tagging || line.typed_tag !== '') && (
        <LineTagFinder form={form} line={line} />
      )}
      <View style={styles.row}>
        <Pill
          text={t('facet.section')}
          label={named(sectionLabel, sectionNameOf(line, sections))}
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
          onChangeText={location => line.update({location})}
          onReturn={() => form.continueAfter(line)}
          {...bind(form, line, 'location')}
        />
        <View style={styles.buttons}>
          {number > 1 && (
            <IconButton
              icon="join"
              size={18}
              tone="muted"
              label={t('feedback.line.join', {number})}
              onPress={() => form.joinWithAbove(line)}
            />
          )}
          <IconButton
            icon="close"
            size={18}
            tone="muted"
            label={t('feedback.line.remove', {number})}
            onPress={() => form.remove(line)}
          />
        </View>
      </View>
      <ProblemText problem={line.location_problem} style={styles.problem} />
    </View>
  );
});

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
