import {useRoute} from '@react-navigation/native';
import uniqBy from 'lodash/uniqBy';
import {observer} from 'mobx-react';
import {useEffect, useReducer} from 'react';
import {StyleSheet, View} from 'react-native';
import {t} from '../../locales/i18n';
import {submitFix, useFixForm} from '../../stores/use_cases/tag_fixes';
import {fixTitle} from '../../wording/agreement_text';
import Button from '../common/button';
import Field from '../common/field';
import ProblemText from '../common/problem_text';
import {askToDiscard} from '../common/unsaved_banner';

// A longer one scrolls in its field, so that the notes stay in view.
const LONG_FIX = 200;

// `field.text` is the stored text as it is now. A form is used once, so after a
// save, or a change from elsewhere, this asks for a new one with `onDone`.
const FixField = observer(function FixEditor({field, onDone}) {
  const {rowId, earlier, text: stored} = field;
  const form = useFixForm({rowId, draftId: earlier?.id}, useRoute().params);
  const text = form?.text ?? stored ?? '';
  const isDirty = Boolean(form?.is_dirty);
  const isOutdated =
    form?.original && !isDirty && (stored ?? form.stored) !== form.stored;

  useEffect(() => {
    if (isOutdated) {
      onDone();
    }
  }, [isOutdated, onDone]);

  // Leaving saves it. Text that is too long, or whose tag is gone, stays kept.
  useEffect(
    () => () => {
      if (form?.is_dirty && !form.was_deleted) {
        submitFix(form);
      }
    },
    [form],
  );

  const closeBy = close => async () => (await close()) && onDone();
  return (
    <View>
      <Field
        multiline
        isTall={text.length > LONG_FIX}
        label={fixTitle(field)}
        placeholder={t('tags.fix.hint')}
        readOnly={!form?.original}
        value={text}
        problem={form?.problem}
        onChangeText={form?.type}
      />
      {form?.was_deleted && (
        <ProblemText problem={{message: t('tags.fix.tagDeleted')}} />
      )}
      {form?.keeping_failed && (
        <ProblemText problem={{message: t('unsaved.keeping_failed')}} />
      )}
      {isDirty && (
        <View style={styles.buttons}>
          <Button
            kind="dangerLink"
            title={t('action.discard')}
            onPress={closeBy(() => askToDiscard(form))}
          />
          <Button
            title={t('action.save')}
            onPress={closeBy(() => submitFix(form))}
          />
        </View>
      )}
    </View>
  );
});

function Fix({field}) {
  const [round, reopen] = useReducer(count => count + 1, 0);
  return <FixField key={round} field={field} onDone={reopen} />;
}

const keyOf = ({rowId, earlier}) => `${rowId} ${earlier?.id}`;

// What the writer means to do about a tag. A route that continues an unsaved fix
// names its row, which shows even if the tag is gone.
export default function MyFix({fields}) {
  const {fixRowId, fixDraftId} = useRoute().params;
  const earlier = fixDraftId && {id: fixDraftId, name: t('fix.someDraft')};
  const unsaved = fixRowId ? [{rowId: fixRowId, earlier}] : [];
  return (
    <View style={styles.fixes}>
      {uniqBy([...fields, ...unsaved], keyOf).map(field => (
        <Fix key={keyOf(field)} field={field} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  fixes: {gap: 10, paddingVertical: 10},
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: 8,
    paddingTop: 8,
  },
});
