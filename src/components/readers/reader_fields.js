import {observer} from 'mobx-react';
import {Platform, StyleSheet, View} from 'react-native';
import {t} from '../../locales/i18n';
import {GUTTER} from '../../theme/metrics';
import Field from '../common/field';

// The phone pad of iOS has no space, hyphen or brackets.
const PHONE_KEYS =
  Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'phone-pad';

// Autofill is off, since it would offer the writer's own details.
export default observer(function ReaderFields({form, onSave}) {
  const line = field => ({
    label: t(`readers.fields.${field}`),
    autoComplete: 'off',
    autoCorrect: false,
    onReturn: onSave,
    ...form.bind(field),
  });
  return (
    <View style={styles.fields}>
      <Field
        autoFocus={!form.original}
        autoCapitalize="words"
        {...line('name')}
      />
      <Field inputMode="email" autoCapitalize="none" {...line('email')} />
      <Field keyboardType={PHONE_KEYS} {...line('phone')} />
      <Field isTall label={t('readers.fields.info')} {...form.bind('info')} />
    </View>
  );
});

const styles = StyleSheet.create({fields: {gap: GUTTER}});
