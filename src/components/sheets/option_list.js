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

// Enough for the chapters of most books to be there from the start.
const FIRST_ROWS = 40;

export function matchingOptions(options, query) {
  const words = searchWords(query);
  return options.filter(option =>
    words.every(word => foldForSearch(option.title).includes(word)),
  );
}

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

  function renderOption({item: {id, color, group, ...texts}, index}) {
    const isChosen = chosen.includes(id);
    const mark = isMultiple
      ? isChosen
        ? 'checked'
        : 'unchecked'
      : isChosen && 'check';
    return (
      <>
        {group && group !== options[index - 1]?.group && (
          <GroupHeading title={group} />
        )}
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
  }

  return (
    <FlatList
      data={options}
      extraData={chosen}
      renderItem={renderOption}
      keyExtractor={option => String(option.id)}
      initialNumToRender={FIRST_ROWS}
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
