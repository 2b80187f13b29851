import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, useWindowDimensions} from 'react-native';
import {foldForSearch, searchWords} from '../../utils/search_text';
import GroupHeading from '../cells/group_heading';
import Row from '../cells/row';
import AppText from '../common/app_text';
import Icon from '../common/icon';
import ColorDot from '../tags/color_dot';

// With more options than this, a sheet offers to find one.
export const LONG_LIST = 8;

const FIRST_ROWS = 12;

export function matchingOptions(options, query) {
  const words = searchWords(query);
  return options.filter(option =>
    words.every(word => foldForSearch(option.title).includes(word)),
  );
}

const Option = memo(function OptionRow({
  id,
  color,
  heading,
  isChosen,
  isMultiple,
  onPress,
  ...texts
}) {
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

// Each option is `{id, title, value, detail, color, group}`. A sheet is as tall
// as its content, which a FlashList cannot tell it.
export default function OptionList({
  options,
  chosen,
  isMultiple,
  onPress,
  header,
}) {
  const {t} = useTranslation();
  const {height} = useWindowDimensions();

  const renderOption = ({item: {group, ...option}, index}) => (
    <Option
      {...option}
      heading={group !== options[index - 1]?.group && group}
      isChosen={chosen.includes(option.id)}
      isMultiple={isMultiple}
      onPress={onPress}
    />
  );

  return (
    <FlatList
      data={options}
      extraData={chosen}
      renderItem={renderOption}
      keyExtractor={option => String(option.id)}
      initialNumToRender={FIRST_ROWS}
      maxToRenderPerBatch={2 * FIRST_ROWS}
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
