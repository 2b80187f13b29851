import {useState} from 'react';
import {t} from '../../locales/i18n';
import {cleanText} from '../../rules/text';
import {fieldProblem} from '../../wording/field_problem';
import Button from '../common/button';
import Field from '../common/field';
import Sheet from './sheet';
import {useSheetSubmit} from './use_sheet_submit';

export default function TextSheet({
  title,
  label,
  table,
  field,
  initial = '',
  action,
  onSave,
}) {
  const [text, setText] = useState(initial);
  const problem = fieldProblem(table, field, text);
  const {submit, shownProblem} = useSheetSubmit(problem, () =>
    onSave(cleanText(text)),
  );
  return (
    <Sheet title={title} holdsText={text !== initial}>
      <Field
        autoFocus
        label={label}
        value={text}
        problem={shownProblem}
        onChangeText={setText}
        onReturn={submit}
      />
      <Button title={action ?? t('action.save')} onPress={submit} />
    </Sheet>
  );
}
