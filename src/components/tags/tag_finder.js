import union from 'lodash/union';
import {View} from 'react-native';
import {
  lastNameIn,
  newNamesOf,
  tagNamesIn,
  typedTagsProblem,
  withoutLastName,
} from '../../intake/tag_names';
import {t} from '../../locales/i18n';
import {nameKey} from '../../rules/text';
import {closeMatches} from '../../utils/close_names';
import {foldForSearch} from '../../utils/search_text';
import Row from '../cells/row';
import Field from '../common/field';
import TagToggles from './tag_toggles';

const MOST_OFFERS = 12;

// Close matches first, then the names that hold the typed one.
function offersFor(sought, tags) {
  const folded = foldForSearch(sought);
  return union(
    closeMatches(tags, sought),
    tags.filter(tag => foldForSearch(tag.id).includes(folded)),
  );
}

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
  const problem = typedTagsProblem(text, tags);
  const names = problem ? [] : tagNamesIn(text, tags);
  const sought = lastNameIn(text).replace(/^#$/, '');
  const listedKeys = listed.map(nameKey);
  const offers = problem
    ? []
    : sought
      ? offersFor(sought, tags)
      : tags.filter(tag => !listedKeys.includes(tag.id));

  const take = (taken, isChip) => taken.forEach(name => onPick(name, {isChip}));

  // The chip stands in for the name that was being typed.
  const complete = name =>
    take(
      names.some(other => nameKey(other) === nameKey(name))
        ? names
        : [...tagNamesIn(withoutLastName(text), tags), name],
      true,
    );

  return (
    <View>
      <Field
        hideLabel
        label={t('picker.find.tag')}
        autoCapitalize="none"
        value={text}
        problem={problem}
        onChangeText={onChangeText}
        onReturn={() =>
          problem || (names.length > 0 ? take(names, false) : onDone?.())
        }
        {...field}
      />
      <TagToggles
        tags={tags}
        names={offers.slice(0, MOST_OFFERS).map(tag => tag.name)}
        onChange={complete}
      />
      {newNamesOf(names, tags).length > 0 && (
        <Row
          icon="add"
          tone="accentText"
          title={t('action.addNamed', {name: names.join(', ')})}
          onPress={() => take(names, true)}
        />
      )}
    </View>
  );
}
