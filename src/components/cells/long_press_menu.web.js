import {useContext} from 'react';
import {GestureContext} from '../common/touchable';
import {showActions} from '../sheets/open_sheet';

export default function LongPressMenu({name, actions, children}) {
  const gestures = useContext(GestureContext);
  const onLongPress = () => gestures.isSwiped?.() || showActions(name, actions);
  return (
    <GestureContext value={{...gestures, onLongPress}}>
      {children}
    </GestureContext>
  );
}
