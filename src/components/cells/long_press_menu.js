import {MenuView} from '@react-native-menu/menu';
import noop from 'lodash/noop';
import snakeCase from 'lodash/snakeCase';
import {Platform} from 'react-native';
import {useColors} from '../../theme/theme';
import {LongPressContext} from '../common/touchable';
import {MENU_SYMBOLS} from './menu_symbols';

// iOS colors its items itself. Android tints a drawable only when told, and
// its `destructive` is a pure red that is hard to read.
const lookOf = ({icon, isDestructive}, colors) =>
  Platform.OS === 'ios'
    ? {image: MENU_SYMBOLS[icon], attributes: {destructive: isDestructive}}
    : {
        image: `menu_${snakeCase(icon)}`,
        imageColor: isDestructive ? colors.danger : colors.muted,
        titleColor: isDestructive ? colors.danger : colors.text,
      };

// Each action is a `menuAction`.
export default function LongPressMenu({actions, children}) {
  const colors = useColors();
  return (
    <MenuView
      shouldOpenOnLongPress
      actions={actions.map((action, index) => ({
        id: String(index),
        title: action.title,
        ...lookOf(action, colors),
      }))}
      onPressAction={({nativeEvent}) => actions[nativeEvent.event].onPress()}>
      {/* Without a handler of its own, a long press would end as a tap too. */}
      <LongPressContext value={noop}>{children}</LongPressContext>
    </MenuView>
  );
}
