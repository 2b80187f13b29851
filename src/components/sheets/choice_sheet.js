import union from 'lodash/union';
import xor from 'lodash/xor';
import {useState} from 'react';
import {Platform} from 'react-native';
import {t} from '../../locales/i18n';
import {NONE} from '../../rules/filters';
import {cleanText, nameKey} from '../../rules/text';
import {closeMatches} from '../../utils/close_names';
import Row from '../cells/row';
import AppText from '../common/app_text';
import Button from '../common/button';
import Field from '../common/field';
import OptionList, {LONG_LIST, matchingOptions} from './option_list';
import Sheet, {useCloseSheet} from './sheet';
import {useSheetSubmit} from './use_sheet_submit';

// The options that the typed name means outright, then those that come close
// to it, then those that hold its words.
function search(options, name, {findIds, searchedText}) {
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
  const textOf = option => searchedText?.(option) ?? option.title;
  const named = options.filter(({id}) => id !== NONE);
  return {
    isTaken: exact.length > 0,
    meant,
    matches: union(
      meant,
      closeMatches(named, name, textOf),
      matchingOptions(options, name, textOf),
    ),
  };
}

// Fills the gaps to make a run, or else starts again. One or the other is always
// offered, so that the rows don't move between taps.
function SeveralButtons({options, ticked, onChange}) {
  const close = useCloseSheet();
  const ids = options.map(({id}) => id);
  const isTicked = new Set(ticked);
  const chosen = ids.filter(id => isTicked.has(id));
  const run = ids.slice(ids.indexOf(chosen[0]), ids.indexOf(chosen.at(-1)) + 1);
  const between = run.length - chosen.length;
  return (
    <>
      <Button
        kind="secondary"
        title={t(between > 0 ? 'picker.between' : 'picker.untick', {
          count: between,
        })}
        onPress={() => onChange(between > 0 ? run : [])}
      />
      <Button title={t('action.done')} onPress={() => close(chosen)} />
    </>
  );
}

// Picks one of `options`. With `adding: {label, problemOf(name), onAdd(name)}`, a
// name that is not among them can be added, and `onAdd`'s result is the answer.
// `findIds(typed)` gives the options that a name means besides its own title,
// and `searchedText(option)` is what to search in place of the title.
// With `several: {ids, isOn}` the rows can be checkboxes, and the answer a list.
export default function ChoiceSheet({
  title,
  message,
  chosen,
  several,
  ...list
}) {
  const close = useCloseSheet();
  const [query, setQuery] = useState('');
  const [ticked, setTicked] = useState(several?.isOn ? several.ids : null);
  const adding = ticked ? null : list.adding;
  const options = list.options.filter(({id}) => !ticked || id !== NONE);
  const name = cleanText(query);
  const {isTaken, meant, matches} = search(options, name, list);
  const isNew = Boolean(adding) && name !== '' && !isTaken;
  const addsOnReturn = isNew && meant.length === 0;
  const {submit: add, shownProblem} = useSheetSubmit(
    isNew ? adding.problemOf(name) : null,
    () => adding.onAdd(name),
  );
  const take = ticked ? id => setTicked(ids => xor(ids, [id])) : close;

  // Where the name could mean several, they stay listed for a tap.
  function takeTyped() {
    const candidates = meant.length > 0 ? meant : matches;
    if (addsOnReturn) {
      add();
    } else if (name !== '' && (isTaken || candidates.length === 1)) {
      take(candidates[0].id);
      setQuery('');
    }
  }

  return (
    <Sheet title={title} hasList holdsText={addsOnReturn}>
      {message && !ticked && <AppText>{message}</AppText>}
      {(list.adding || options.length > LONG_LIST) && (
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
      {(matches.length > 0 || !isNew) && (
        <OptionList
          options={matches}
          isMultiple={Boolean(ticked)}
          chosenIds={() => ticked ?? [chosen]}
          onPress={take}
        />
      )}
      {isNew && (
        <Row
          icon="add"
          tone="accentText"
          title={t('action.addNamed', {name})}
          onPress={add}
        />
      )}
      {ticked && (
        <SeveralButtons
          options={options}
          ticked={ticked}
          onChange={setTicked}
        />
      )}
      {several && !ticked && !isNew && (
        <Button
          kind="secondary"
          title={t('picker.several')}
          onPress={() => setTicked(several.ids)}
        />
      )}
    </Sheet>
  );
}
