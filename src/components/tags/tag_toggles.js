import uniqBy from 'lodash/uniqBy';
import {StyleSheet, View} from 'react-native';
import {nameKey} from '../../rules/text';
import {byName} from '../../utils/search_text';
import Touchable from '../common/touchable';
import TagChip from './tag_chip';

// The `offered` names and the `chosen` ones, each a tap from being on or off.
// A chip keeps its place when it is tapped. `tags` gives spelling and color.
export default function TagToggles({
  tags,
  offered,
  chosen = [],
  onChange,
  style,
  children,
}) {
  const names = uniqBy([...offered, ...chosen], nameKey);
  return (
    (names.length > 0 || children) && (
      <View style={[styles.row, style]}>
        {names.map(typed => {
          const key = nameKey(typed);
          const {name = typed, color} = tags.find(tag => tag.id === key) ?? {};
          const isOn = chosen.some(other => nameKey(other) === key);
          return (
            <Touchable
              key={key}
              role="checkbox"
              label={name}
              checked={isOn}
              style={styles.target}
              onPress={() => onChange(name, !isOn)}>
              <TagChip isLarge name={name} color={color} isOffered={!isOn} />
            </Touchable>
          );
        })}
        {children}
      </View>
    )
  );
}

const COMMON_TAGS = 4;

// `tags` is in order of use. By name, the chips hold still as the counts change.
export const commonNames = tags =>
  byName(tags.slice(0, COMMON_TAGS)).map(tag => tag.name);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 6},
  target: {maxWidth: '100%'},
});
