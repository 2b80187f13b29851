import {useRoute} from '@react-navigation/native';
import {observer} from 'mobx-react';
import {useEffect, useReducer} from 'react';
import {StyleSheet, View} from 'react-native';
import {t} from '../../locales/i18n';
import {
  submitFix,
  useFixes,
  useFixForm,
} from '../../stores/use_cases/tag_fixes';
import Button from '../common/button';
import Field from '../common/field';
import ProblemText from '../common/problem_text';
import {askToDiscard} from '../common/unsaved_banner';

// A longer one scrolls in its field, so that the notes stay in view.
const LONG_FIX = 200;

// `fix` is the stored text as it is now. A form is used once, so after a save, or
// a change from elsewhere, this asks for a new one with `onDone`.
const FixField = observer(function FixEditor({rowId, fix, owner, onDone}) {
  const form = useFixForm(rowId, useRoute().params);
  const text = form?.text ?? fix ?? '';
  const isDirty = Boolean(form?.is_dirty);
  const isOutdated = form && !isDirty && (fix ?? form.stored) !== form.stored;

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
        label={t(owner ? 'tags.fix.titleIn' : 'tags.fix.title', {owner})}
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

function Fix(props) {
  const [round, reopen] = useReducer(count => count + 1, 0);
  return <FixField key={round} {...props} onDone={reopen} />;
}

// What the writer means to do about a tag. A route that continues an unsaved fix
// names its row.
export default function MyFix({scope, tag}) {
  const {fixRowId} = useRoute().params;
  const fixes = useFixes(scope, tag) ?? [];
  return (
    <View style={styles.fixes}>
      {(fixRowId ? [{rowId: fixRowId}] : fixes).map(fix => (
        <Fix key={fix.rowId} {...fix} />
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
