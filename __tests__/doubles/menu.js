import fs from 'node:fs';
import path from 'node:path';
import {useState} from 'react';
import {Platform, Pressable, Text, View} from 'react-native';

const DRAWABLES = fs.readdirSync(
  path.join(__dirname, '../../android/app/src/main/res/drawable'),
);

// The library leaves out an image that it can't find. On Android it tints none
// by itself, and black can't be seen in dark mode.
const showsIcon = ({image, imageColor}) =>
  Platform.OS === 'ios'
    ? Boolean(image)
    : DRAWABLES.includes(`${image}.xml`) && Boolean(imageColor);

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
  const bare = actions.find(action => !showsIcon(action));
  if (bare) {
    throw new Error(`"${bare.title}" would have no icon`);
  }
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
