import {View} from 'react-native';
import {CHIP_RADIUS} from '../../theme/metrics';
import {themedStyles} from '../../theme/theme';
import AppText from './app_text';
import Input from './input';
import ProblemText from './problem_text';

// With `hideLabel`, the label is the placeholder.
export default function Field({
  label,
  hideLabel,
  problem = null,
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
  invalid: {borderColor: colors.danger},
}));
