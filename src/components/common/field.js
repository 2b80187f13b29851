import {View} from 'react-native';
import {t} from '../../locales/i18n';
import {CHIP_RADIUS} from '../../theme/metrics';
import {themedStyles} from '../../theme/theme';
import AppText from './app_text';
import Button from './button';
import Input from './input';
import ProblemText from './problem_text';

// With `hideLabel`, the label is the placeholder. `earlier` is `{text, onUse}`:
// unsaved text that a later edit of this field has replaced.
export default function Field({
  label,
  hideLabel,
  problem = null,
  earlier,
  isTall,
  style,
  ...props
}) {
  const styles = useStyles();
  return (
    <View style={[styles.field, style]}>
      {!hideLabel && (
        <AppText aria-hidden type="label" tone="muted">
          {label}
        </AppText>
      )}
      <Input
        label={label}
        placeholder={hideLabel ? label : undefined}
        aria-invalid={problem !== null}
        multiline={isTall}
        style={[styles.input, isTall && styles.tall, problem && styles.invalid]}
        {...props}
      />
      <ProblemText problem={problem} />
      {earlier && (
        <View style={styles.earlier}>
          <AppText type="detail" tone="muted">
            {t('unsaved.earlier')}
          </AppText>
          <AppText selectable>{earlier.text}</AppText>
          <Button
            kind="link"
            title={t('unsaved.useEarlier')}
            style={styles.use}
            onPress={earlier.onUse}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  field: {gap: 5},
  input: {
    paddingHorizontal: 12,
    borderRadius: CHIP_RADIUS,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.field,
  },
  tall: {minHeight: 88, maxHeight: 240},
  earlier: {
    gap: 2,
    paddingLeft: 10,
    borderLeftWidth: 2,
    borderColor: colors.accent,
  },
  use: {alignSelf: 'flex-start', paddingHorizontal: 0},
  invalid: {borderColor: colors.danger},
}));
