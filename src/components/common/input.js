import {Platform, TextInput} from 'react-native';
import {TOUCH_TARGET} from '../../theme/metrics';
import {themedStyles, useColors} from '../../theme/theme';

// A browser's multiline field can't submit without also losing the focus.
const submitOnEnter = onReturn => event => {
  if (
    event.key === 'Enter' &&
    !event.shiftKey &&
    !event.nativeEvent.isComposing
  ) {
    event.preventDefault();
    onReturn();
  }
};

// Return calls `onReturn` and leaves the keyboard up. There is never a
// `maxLength`, since that cuts a paste without a word.
export default function Input({label, onReturn, style, ...props}) {
  const styles = useStyles();
  const colors = useColors();
  const onEnter =
    Platform.OS === 'web'
      ? {onKeyPress: submitOnEnter(onReturn)}
      : {submitBehavior: 'submit', onSubmitEditing: () => onReturn()};
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={colors.muted}
      cursorColor={colors.accent}
      textAlignVertical={props.multiline ? 'top' : 'center'}
      style={[styles.input, style]}
      {...(onReturn && onEnter)}
      {...props}
    />
  );
}

const useStyles = themedStyles(colors => ({
  // Below 16, Safari on a phone zooms in on a focused field.
  input: {
    minHeight: TOUCH_TARGET,
    minWidth: 0,
    paddingVertical: 11,
    fontSize: 16,
    color: colors.text,
  },
}));
