import {MenuView} from '@react-native-menu/menu';
import noop from 'lodash/noop';
import {useContext} from 'react';
import {GestureContext} from '../common/touchable';

// Each action is `{title, icon, isDestructive, onPress}`.
export default function LongPressMenu({actions, children}) {
  const gestures = useContext(GestureContext);
  return (
    <MenuView
      shouldOpenOnLongPress
      actions={actions.map(({title, isDestructive = false}, index) => ({
        id: String(index),
        title,
        attributes: {destructive: isDestructive},
      }))}
      onPressAction={({nativeEvent}) => actions[nativeEvent.event].onPress()}>
      {/* Without a handler of its own, a long press would end as a tap too. */}
      <GestureContext value={{...gestures, onLongPress: noop}}>
        {children}
      </GestureContext>
    </MenuView>
  );
}
