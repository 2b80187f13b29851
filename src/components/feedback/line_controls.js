import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';
import {t} from '../../locales/i18n';
import IconButton from '../common/icon_button';
import Input from '../common/input';
import Pill from '../common/pill';
import ProblemText from '../common/problem_text';
import {pickEntry, pickPriority} from '../sheets/pickers';
import TagFinder from '../tags/tag_finder';
import TagToggles, {commonNames} from '../tags/tag_toggles';

const named = (label, value) => (value ? `${label}, ${value}` : label);

// A line's tags, section, priority and location. It does not read the summary,
// so typing that never draws it again.
export default observer(function LineControls({line, number, sections, tags}) {
  const {form} = line;
  const offered = [...commonNames(tags), ...form.typed_names];
  const isTagging = line.is_tagging || line.typed_tag !== '';
  const section = sections.find(entry => entry.id === line.sectionId)?.name;
  const priority = line.priority !== 'none' && t(`priority.${line.priority}`);

  async function chooseSection() {
    const sectionId = await pickEntry(
      'section',
      form.projectId,
      line.sectionId,
    );
    if (sectionId !== undefined) {
      form.setLineSection(line, sectionId);
    }
  }

  async function choosePriority() {
    line.update({
      priority: (await pickPriority(line.priority)) ?? line.priority,
    });
  }

  function finishTagging() {
    form.setTagging(null);
    form.focus(line);
  }

  return (
    <View style={styles.controls}>
      <TagToggles
        tags={tags}
        offered={offered}
        chosen={line.tags}
        onChange={line.setTag}
      />
      <View style={styles.row}>
        <IconButton
          role="checkbox"
          icon="praise"
          size={20}
          label={t('feedback.line.praise', {number})}
          checked={line.praise}
          isFilled={line.praise}
          tone={line.praise ? 'praise' : 'muted'}
          onPress={() => line.update({praise: !line.praise})}
        />
        <Pill
          icon="tag"
          text={t('tags.title')}
          label={t('feedback.line.tags', {number})}
          aria-expanded={isTagging}
          isActive={isTagging}
          onPress={() => form.setTagging(isTagging ? null : line)}
        />
        <Pill
          icon={section ? undefined : 'section'}
          text={section ?? t('facet.section')}
          label={named(t('feedback.line.section', {number}), section)}
          onPress={chooseSection}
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
        />
      </View>
      <ProblemText problem={line.location_problem} style={styles.below} />
      {isTagging && (
        <View style={styles.below}>
          <TagFinder
            autoFocus={line.is_tagging}
            tags={tags}
            listed={[...offered, ...line.tags]}
            text={line.typed_tag}
            onChangeText={text => line.update({typed_tag: text})}
            onPick={name => form.addTypedTag(line, name)}
            onDone={finishTagging}
          />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  controls: {paddingHorizontal: 12, paddingBottom: 4},
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
  },
  location: {flexGrow: 1, flexBasis: 56, width: 56, paddingHorizontal: 4},
  below: {paddingBottom: 8},
});
