import {StyleSheet, View} from 'react-native';
import AppText from '../common/app_text';
import ColorDot from '../tags/color_dot';

// A card's first line: the tag, with its children at the far end.
export default function TagTitle({name, color, children}) {
  return (
    <View style={styles.line}>
      <View style={styles.tag}>
        {color && <ColorDot color={color} />}
        <AppText type="title" style={styles.name}>
          {name}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
    rowGap: 2,
  },
  tag: {
    flexShrink: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
  name: {flexShrink: 1},
});
