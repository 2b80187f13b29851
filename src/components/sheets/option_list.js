import {computed} from 'mobx';
import {observer} from 'mobx-react';
import {FlatList, StyleSheet, useWindowDimensions} from 'react-native';
import {t} from '../../locales/i18n';
import {foldForSearch, searchWords} from '../../utils/search_text';
import GroupHeading from '../cells/group_heading';
import Row from '../cells/row';
import AppText from '../common/app_text';
import Icon from '../common/icon';
import ColorDot from '../tags/color_dot';

// With more options than this, a sheet offers to find one.
export const LONG_LIST = 8;

const SHARE_OF_SCREEN = 0.6;
const SHORTEST_ROW = 49;
const NEXT_ROWS_MS = 150;
const SCREENFULS_MOUNTED = 3;

export function matchingOptions(options, query, textOf = ({title}) => title) {
  const words = searchWords(query);
  return options.filter(option => {
    const text = foldForSearch(textOf(option));
    return words.every(word => text.includes(word));
  });
}

// Each row watches its own tick, so that a tap draws neither the list nor the rest.
const Option = observer(function OptionRow({
  id,
  color,
  heading,
  chosenIds,
  isMultiple,
  onPress,
  ...texts
}) {
  const isChosen = computed(() => chosenIds().includes(id)).get();
  const mark = isMultiple
    ? isChosen
      ? 'checked'
      : 'unchecked'
    : isChosen && 'check';
  return (
    <>
      {heading && <GroupHeading title={heading} />}
      <Row
        {...texts}
        role={isMultiple ? 'checkbox' : 'radio'}
        checked={isChosen}
        lead={color && <ColorDot color={color} />}
        trail={
          mark && (
            <Icon
              name={mark}
              size={20}
              tone={isChosen ? 'accentText' : 'muted'}
            />
          )
        }
        onPress={() => onPress(id)}
      />
    </>
  );
});

// Each option is `{id, title, value, detail, color, group}`, and `chosenIds` is a
// function. A sheet is as tall as its content, which a FlashList cannot tell it.
export default function OptionList({options, chosenIds, isMultiple, onPress}) {
  const maxHeight = useWindowDimensions().height * SHARE_OF_SCREEN;

  const renderOption = ({item: {group, ...option}, index}) => (
    <Option
      {...option}
      heading={group !== options[index - 1]?.group && group}
      chosenIds={chosenIds}
      isMultiple={isMultiple}
      onPress={onPress}
    />
  );

  return (
    <FlatList
      data={options}
      renderItem={renderOption}
      keyExtractor={option => String(option.id)}
      // With one row past the edge, the next ones wait until the sheet has shown.
      initialNumToRender={Math.ceil(maxHeight / SHORTEST_ROW) + 1}
      updateCellsBatchingPeriod={NEXT_ROWS_MS}
      windowSize={SCREENFULS_MOUNTED}
      keyboardShouldPersistTaps="handled"
      ListEmptyComponent={<AppText tone="muted">{t('picker.noMatch')}</AppText>}
      style={[styles.list, {maxHeight}]}
    />
  );
}

const styles = StyleSheet.create({list: {flexGrow: 0, flexShrink: 1}});
