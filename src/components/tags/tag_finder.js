import {View} from 'react-native';
import {t} from '../../locales/i18n';
import {cleanText, nameKey} from '../../rules/text';
import {typedTagProblem} from '../../utils/field_problem';
import {foldForSearch} from '../../utils/search_text';
import Field from '../common/field';
import TagToggles from './tag_toggles';

const MOST_OFFERS = 12;

// A field that completes from the project's tags. Return takes the typed name,
// or calls `onDone` if there is none. `listed` names are in view already.
export default function TagFinder({
  tags,
  listed = [],
  text,
  onChangeText,
  onPick,
  onDone,
  autoFocus,
}) {
  const name = cleanText(text);
  const problem = typedTagProblem(text);
  const skipped = name === '' ? listed.map(nameKey) : [];
  const matches = tags
    .filter(
      tag =>
        !skipped.includes(tag.id) &&
        foldForSearch(tag.name).includes(foldForSearch(name)),
    )
    .slice(0, MOST_OFFERS)
    .map(tag => tag.name);

  function takeTyped() {
    if (name === '') {
      onDone?.();
    } else if (!problem) {
      onPick(name);
    }
  }

  return (
    <View>
      <Field
        hideLabel
        label={t('picker.find.tag')}
        autoFocus={autoFocus}
        autoCapitalize="none"
        value={text}
        problem={problem}
        onChangeText={onChangeText}
        onReturn={takeTyped}
      />
      <TagToggles
        tags={tags}
        offered={name === '' || problem ? matches : [...matches, name]}
        onChange={onPick}
      />
    </View>
  );
}
