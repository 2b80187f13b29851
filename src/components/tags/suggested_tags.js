import {useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {arrangeChips} from '../../intake/suggestions/chips';
import TagToggles from './tag_toggles';

// A text's own tags, then a group of those suggested for it. With `isOneRow`
// they scroll sideways, so that new suggestions never move what is below.
export default function SuggestedTags({
  suggester,
  label,
  text,
  sectionId,
  chosen,
  onChange,
  isOneRow,
  style,
}) {
  const [shown, setShown] = useState(null);
  const chips = arrangeChips(shown, {suggester, text, sectionId, chosen});
  if (chips !== shown) {
    setShown(chips);
  }

  const toggles = {
    tags: suggester?.tags ?? [],
    chosen,
    onChange(name, isOn) {
      setShown({...chips, isHeld: true});
      onChange(name, isOn);
    },
    style: isOneRow && styles.unwrapped,
  };
  const rows = (
    <>
      <TagToggles {...toggles} names={chips.own} />
      <TagToggles {...toggles} names={chips.suggested} label={label} />
    </>
  );
  return isOneRow ? (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.row}
      style={style}>
      {rows}
    </ScrollView>
  ) : (
    <View style={[styles.row, styles.wrapped, style]}>{rows}</View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', columnGap: 6},
  wrapped: {flexWrap: 'wrap'},
  unwrapped: {flexWrap: 'nowrap', flexShrink: 0},
});
