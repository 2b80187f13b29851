import {View} from 'react-native';
import {t} from '../../locales/i18n';
import {nameKey} from '../../rules/text';
import {foldForSearch} from '../../utils/search_text';
import {
  lastNameIn,
  tagNamesIn,
  typedTagsProblem,
  withoutLastName,
} from '../../intake/tag_names';
import Field from '../common/field';
import TagToggles from './tag_toggles';

const MOST_OFFERS = 12;

// A field that completes from the project's tags. Return takes the typed names,
// or calls `onDone` if there are none. `listed` names are in view already.
// `onPick(name, {isChip})` is called for each name taken, and has to clear the text.
export default function TagFinder({
  tags,
  listed = [],
  text,
  onChangeText,
  onPick,
  onDone,
  ...field
}) {
  const names = tagNamesIn(text, tags);
  const problem = typedTagsProblem(text, tags);
  const sought = foldForSearch(lastNameIn(text).replace(/^#$/, ''));
  const skipped = sought === '' ? listed.map(nameKey) : [];
  const matches = tags
    .filter(
      tag =>
        !skipped.includes(tag.id) && foldForSearch(tag.id).includes(sought),
    )
    .slice(0, MOST_OFFERS)
    .map(tag => tag.name);
  const typed = sought === '' || problem ? [] : names.slice(-1);

  const take = (taken, isChip) => taken.forEach(name => onPick(name, {isChip}));

  function takeTyped() {
    if (names.length === 0) {
      onDone?.();
    } else if (!problem) {
      take(names, false);
    }
  }

  // The chip stands in for the name that was being typed.
  function complete(name) {
    const finished = withoutLastName(text);
    if (typed.some(other => nameKey(other) === nameKey(name))) {
      take(names, true);
    } else if (!typedTagsProblem(finished, tags)) {
      take([...tagNamesIn(finished, tags), name], true);
    }
  }

  return (
    <View>
      <Field
        hideLabel
        label={t('picker.find.tag')}
        autoCapitalize="none"
        value={text}
        problem={problem}
        onChangeText={onChangeText}
        onReturn={takeTyped}
        {...field}
      />
      <TagToggles
        tags={tags}
        names={[...matches, ...typed]}
        onChange={complete}
      />
    </View>
  );
}
