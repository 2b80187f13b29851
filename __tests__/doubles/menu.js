import {useState} from 'react';
import {Pressable, Text, View} from 'react-native';

// The system opens the menu, so a test fires the gesture on the menu's child
// (`press` or `longPress`) and then presses a `menuitem`.
export function MenuView({
  actions,
  onPressAction,
  shouldOpenOnLongPress,
  children,
  ...props
}) {
  const [isOpen, setOpen] = useState(false);
  const gesture = shouldOpenOnLongPress ? 'onLongPress' : 'onPress';
  const choose = id => {
    setOpen(false);
    onPressAction({nativeEvent: {event: id}});
  };
  return (
    <View {...props} {...{[gesture]: () => setOpen(true)}}>
      {children}
      {isOpen &&
        actions.map(({id, title, attributes}) => (
          <Pressable
            key={id}
            role="menuitem"
            disabled={attributes?.disabled}
            onPress={() => choose(id)}>
            <Text>{title}</Text>
          </Pressable>
        ))}
    </View>
  );
}
