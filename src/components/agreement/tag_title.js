import {StyleSheet, View} from 'react-native';
import AppText from '../common/app_text';
import ColorDot from '../tags/color_dot';

// The line that a tag's title shares with its figure, which drops below a long name.
export const TITLE_LINE = {
  flexDirection: 'row',
  flexWrap: 'wrap',
  alignItems: 'center',
  justifyContent: 'space-between',
  columnGap: 12,
};

export default function TagTitle({name, color}) {
  return (
    <View style={styles.tag}>
      {color && <ColorDot color={color} />}
      <AppText type="title" style={styles.name}>
        {name}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexShrink: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
  name: {flexShrink: 1},
});
