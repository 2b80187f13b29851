import {StyleSheet, View} from 'react-native';
import {t} from '../../locales/i18n';
import {setStatus} from '../../stores/use_cases/notes';
import {TOUCH_TARGET} from '../../theme/metrics';
import Icon from '../common/icon';
import IconButton from '../common/icon_button';

// An icon that takes the room of the tick, and is no control.
export function PlainMark(icon) {
  return (
    <View style={styles.mark}>
      <Icon {...icon} />
    </View>
  );
}

// What starts a note's card: its tick, or the sign that it has none.
export default function NoteMark({note: {id, summary, state}}) {
  const isDone = state === 'complete';
  const isTick = state !== 'declined';
  return state === 'praise' ? (
    <PlainMark name="praise" tone="praise" size={20} isFilled />
  ) : (
    <IconButton
      actsOnce
      {...(isTick && {role: 'checkbox', checked: isDone})}
      label={t(isTick ? 'notes.completeNamed' : 'notes.reopenNamed', {summary})}
      icon={state}
      tone={isDone ? 'success' : 'muted'}
      onPress={() => setStatus([id], state === 'open' ? 'complete' : 'open')}
    />
  );
}

const styles = StyleSheet.create({
  mark: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
