import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';
import sortBy from 'lodash/sortBy';
import {memo, useCallback, useLayoutEffect, useRef, useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {arrangeChips} from '../../intake/suggestions/chips';
import {nameKey} from '../../rules/text';
import TagToggles from './tag_toggles';

// Every line learns from a tap on any other, but few of them change.
const Chips = memo(function ChipRows({
  own,
  suggested,
  label,
  isOneRow,
  style,
  ...toggles
}) {
  const rowStyle = isOneRow && styles.unwrapped;
  const rows = (
    <>
      <TagToggles {...toggles} names={own} style={rowStyle} />
      <TagToggles
        {...toggles}
        names={suggested}
        style={rowStyle}
        label={label}
      />
    </>
  );
  return isOneRow && own.length + suggested.length > 0 ? (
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
}, isEqual);

// A text's own tags, then a group of those suggested for it. With `isOneRow`
// they scroll sideways, so that new suggestions never move what is below.
export default function SuggestedTags({
  suggester,
  text,
  sectionId,
  onChange,
  ...props
}) {
  const {chosen} = props;
  const [shown, setShown] = useState(() =>
    arrangeChips(null, {suggester, text, sectionId, chosen}),
  );
  const chips = arrangeChips(shown, {suggester, text, sectionId, chosen});
  if (chips !== shown) {
    setShown(chips);
  }

  const latest = useRef();
  useLayoutEffect(() => {
    latest.current = onChange;
  });
  const toggle = useCallback((name, isOn) => {
    setShown(before => ({...before, isHeld: true}));
    latest.current(name, isOn);
  }, []);

  const keys = [...chips.own, ...chips.suggested].map(nameKey);
  const tags = (suggester?.tags ?? [])
    .filter(tag => keys.includes(tag.id))
    .map(tag => pick(tag, 'id', 'name', 'color'));
  return (
    <Chips
      {...props}
      own={chips.own}
      suggested={chips.suggested}
      tags={sortBy(tags, 'id')}
      onChange={toggle}
    />
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', columnGap: 6},
  wrapped: {flexWrap: 'wrap'},
  unwrapped: {flexWrap: 'nowrap', flexShrink: 0},
});
