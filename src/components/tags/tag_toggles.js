import uniqBy from 'lodash/uniqBy';
import {StyleSheet, View} from 'react-native';
import {nameKey} from '../../rules/text';
import Touchable from '../common/touchable';
import TagChip from './tag_chip';

// A chip for each of `names`, a tap from being on or off. `tags` gives spelling
// and color. With a `label`, they are a group of that name.
export default function TagToggles({
  tags,
  names,
  chosen = [],
  label,
  onChange,
  style,
}) {
  const chosenKeys = chosen.map(nameKey);
  return (
    names.length > 0 && (
      <View
        role={label && 'group'}
        aria-label={label}
        style={[styles.row, style]}>
        {uniqBy(names, nameKey).map(typed => {
          const key = nameKey(typed);
          const {name = typed, color} = tags.find(tag => tag.id === key) ?? {};
          const isOn = chosenKeys.includes(key);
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
      </View>
    )
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, flexShrink: 1},
  target: {maxWidth: '100%'},
});
