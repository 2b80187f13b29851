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

const FIRST_ROWS = 12;
const SCREENFULS_MOUNTED = 5;

export function matchingOptions(options, query) {
  const words = searchWords(query);
  return options.filter(option =>
    words.every(word => foldForSearch(option.title).includes(word)),
  );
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
export default function OptionList({
  options,
  chosenIds,
  isMultiple,
  onPress,
  header,
}) {
  const {height} = useWindowDimensions();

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
      initialNumToRender={FIRST_ROWS}
      maxToRenderPerBatch={FIRST_ROWS}
      windowSize={SCREENFULS_MOUNTED}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={header}
      ListEmptyComponent={
        header ? null : <AppText tone="muted">{t('picker.noMatch')}</AppText>
      }
      style={[styles.list, {maxHeight: height * 0.6}]}
    />
  );
}

const styles = StyleSheet.create({list: {flexGrow: 0, flexShrink: 1}});
