import {useEffect, useImperativeHandle, useRef} from 'react';
import {Platform, TextInput} from 'react-native';
import {t} from '../../locales/i18n';
import Notices from '../../stores/Notices';
import {TOUCH_TARGET} from '../../theme/metrics';
import {themedStyles, useColors} from '../../theme/theme';
import {useGrowth, useLongPaste} from './browser_field';
import {refusalOf} from './paste_refusal';
import {useReveal} from './use_reveal';

// Safari ends a composition before its Return arrives, and tells only by this.
const COMPOSING_KEY = 229;

// A browser's multiline field can't submit without also losing the focus.
const submitOnEnter = onReturn => event => {
  if (
    event.key === 'Enter' &&
    !event.shiftKey &&
    !event.nativeEvent.isComposing &&
    event.keyCode !== COMPOSING_KEY
  ) {
    event.preventDefault();
    onReturn(event.target.selectionEnd);
  }
};

// Return calls `onReturn` with the cursor's place, if that is known, and leaves
// the keyboard up. There is never a `maxLength`, since that cuts a paste without
// a word: one that goes past `longest` characters is refused whole.
export default function Input({
  ref,
  label,
  longest,
  onChangeText,
  onReturn,
  onRevealed,
  style,
  ...props
}) {
  const styles = useStyles();
  const colors = useColors();
  const input = useRef();
  const cursor = useRef();
  const typed = useRef();
  useImperativeHandle(ref, () => input.current, []);
  useReveal(input, onRevealed);
  useLongPaste(input, change);
  useGrowth(input, props.value);

  // iOS does not say where the cursor went when the app replaced the text.
  useEffect(() => {
    if (props.value !== typed.current) {
      cursor.current = undefined;
    }
  }, [props.value]);

  function change(text) {
    typed.current = text;
    const refusal = refusalOf(text, props.value, longest);
    if (refusal) {
      Notices.showFailure(t(`failure.${refusal}`));
    } else {
      onChangeText(text);
    }
  }

  const onEnter =
    Platform.OS === 'web'
      ? {onKeyPress: submitOnEnter(onReturn)}
      : {
          submitBehavior: 'submit',
          onSelectionChange: ({nativeEvent}) =>
            (cursor.current = nativeEvent.selection.end),
          onSubmitEditing: () => onReturn(cursor.current),
        };
  return (
    <TextInput
      ref={input}
      aria-label={label}
      placeholderTextColor={colors.muted}
      cursorColor={colors.accent}
      textAlignVertical={props.multiline ? 'top' : 'center'}
      style={[styles.input, style]}
      onChangeText={change}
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
