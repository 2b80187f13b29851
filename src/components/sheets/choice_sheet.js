import {useCallback, useState} from 'react';
import {Platform} from 'react-native';
import {t} from '../../locales/i18n';
import {cleanText, nameKey} from '../../rules/text';
import {fieldProblem} from '../../utils/field_problem';
import Row from '../cells/row';
import AppText from '../common/app_text';
import Field from '../common/field';
import OptionList, {LONG_LIST, matchingOptions} from './option_list';
import Sheet, {useCloseSheet} from './sheet';
import {useSheetSubmit} from './use_sheet_submit';

// Picks one of `options`. With `adding: {label, table, field, onAdd(name)}`, a
// name that is not among them can be added, and `onAdd`'s result is the answer.
export default function ChoiceSheet({title, message, options, chosen, adding}) {
  const close = useCloseSheet();
  const [query, setQuery] = useState('');
  const chosenIds = useCallback(() => [chosen], [chosen]);
  const name = cleanText(query);
  const matches = matchingOptions(options, query);
  const named = matches.find(option => nameKey(option.title) === nameKey(name));
  const isNew = adding && name !== '' && !named;
  const {submit: add, shownProblem} = useSheetSubmit(
    isNew ? fieldProblem(adding.table, adding.field, name) : null,
    () => adding.onAdd(name),
  );

  function takeTyped() {
    const match = named ?? matches[0];
    if (isNew) {
      add();
    } else if (name !== '' && match) {
      close(match.id);
    }
  }

  return (
    <Sheet title={title} hasList>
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
        header={
          isNew ? (
            <Row
              icon="add"
              tone="accentText"
              title={t('action.addNamed', {name})}
              onPress={add}
            />
          ) : null
        }
      />
    </Sheet>
  );
}
