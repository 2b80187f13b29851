import LongPressMenu from './long_press_menu';
import SwipeRow from './swipe_row';

// Gives a row its long-press menu, and a swipe to its destructive action.
// `style` is for the margins around it.
export default function ActionRow({id, name, actions, style, children}) {
  return (
    <SwipeRow
      id={id}
      style={style}
      onDelete={actions.find(action => action.isDestructive).onPress}>
      <LongPressMenu name={name} actions={actions}>
        {children}
      </LongPressMenu>
    </SwipeRow>
  );
}
