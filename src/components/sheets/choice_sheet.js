import union from 'lodash/union';
import {useCallback, useState} from 'react';
import {Platform} from 'react-native';
import {t} from '../../locales/i18n';
import {cleanText, nameKey} from '../../rules/text';
import Row from '../cells/row';
import AppText from '../common/app_text';
import Field from '../common/field';
import OptionList, {LONG_LIST, matchingOptions} from './option_list';
import Sheet, {useCloseSheet} from './sheet';
import {useSheetSubmit} from './use_sheet_submit';

// The options that the typed name means outright, then those that hold its words.
function search({options, findIds, searchedText}, name) {
  if (name === '') {
    return {meant: [], matches: options};
  }
  const key = nameKey(name);
  const exact = options.filter(option => nameKey(option.title) === key);
  const foundIds = new Set(findIds?.(name));
  const meant = union(
    exact,
    options.filter(({id}) => foundIds.has(id)),
  );
  const searched = options.map(option => ({
    title: searchedText?.(option) ?? option.title,
    option,
  }));
  const holding = matchingOptions(searched, name).map(({option}) => option);
  return {isTaken: exact.length > 0, meant, matches: union(meant, holding)};
}

// Picks one of `options`. With `adding: {label, problemOf(name), onAdd(name)}`, a
// name that is not among them can be added, and `onAdd`'s result is the answer.
// `findIds(typed)` gives the options that a name means besides its own title,
// and `searchedText(option)` is what to search in place of the title.
export default function ChoiceSheet({title, message, chosen, adding, ...list}) {
  const {options} = list;
  const close = useCloseSheet();
  const [query, setQuery] = useState('');
  const chosenIds = useCallback(() => [chosen], [chosen]);
  const name = cleanText(query);
  const {isTaken, meant, matches} = search(list, name);
  const isNew = Boolean(adding) && name !== '' && !isTaken;
  const addsOnReturn = isNew && meant.length === 0;
  const {submit: add, shownProblem} = useSheetSubmit(
    isNew ? adding.problemOf(name) : null,
    () => adding.onAdd(name),
  );

  // Where the name could mean several, they stay listed for a tap.
  function takeTyped() {
    const candidates = meant.length > 0 ? meant : matches;
    if (addsOnReturn) {
      add();
    } else if (name !== '' && (isTaken || candidates.length === 1)) {
      close(candidates[0].id);
    }
  }

  const addRow = (
    <Row
      icon="add"
      tone="accentText"
      title={t('action.addNamed', {name})}
      onPress={add}
    />
  );

  return (
    <Sheet title={title} hasList holdsText={addsOnReturn}>
      {message && <AppText>{message}</AppText>}
      {(adding || options.length > LONG_LIST) && (
        <Field
          hideLabel
          label={adding?.label ?? t('picker.search')}
          // On a phone the keyboard would cover the options.
          autoFocus={Platform.OS === 'web' || options.length <= 1}
          autoCorrect={false}
          value={query}
          problem={shownProblem}
          onChangeText={setQuery}
          onReturn={takeTyped}
        />
      )}
      <OptionList
        options={matches}
        chosenIds={chosenIds}
        onPress={close}
        header={addsOnReturn ? addRow : null}
      />
      {isNew && !addsOnReturn && addRow}
    </Sheet>
  );
}
