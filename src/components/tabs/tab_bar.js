import {memo} from 'react';
import {View} from 'react-native';
import {COLUMN} from '../../theme/metrics';
import {themedStyles} from '../../theme/theme';
import AppText from '../common/app_text';
import Icon from '../common/icon';
import NoticeBar from '../common/notice_bar';
import Touchable from '../common/touchable';
import {useKeyboardShown} from './use_keyboard_shown';

// Five names share the width, so they grow only a little with the text size.
const LARGEST_TEXT = 1.15;

const Tab = memo(function OneTab({name, title, icon, isSelected, navigation}) {
  const styles = useStyles();
  const tone = isSelected ? 'accentText' : 'muted';
  return (
    <Touchable
      role="tab"
      label={title}
      aria-selected={isSelected}
      style={styles.tab}
      onPress={() => navigation.navigate(name)}>
      <Icon name={icon} tone={tone} />
      <AppText
        type="small"
        tone={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={LARGEST_TEXT}
        style={isSelected && styles.selected}>
        {title}
      </AppText>
    </Touchable>
  );
});

export default function TabBar({state, descriptors, navigation, insets}) {
  const styles = useStyles();
  // Above a keyboard it would take the room that search results need.
  if (useKeyboardShown()) {
    return <NoticeBar />;
  }
  return (
    <View>
      <NoticeBar />
      <View style={[styles.bar, {paddingBottom: insets.bottom}]}>
        <View role="tablist" testID="tab bar" style={styles.tabs}>
          {state.routes.map(({key, name}, index) => (
            <Tab
              key={key}
              name={name}
              title={descriptors[key].options.title}
              icon={descriptors[key].options.icon}
              isSelected={index === state.index}
              navigation={navigation}
            />
          ))}
        </View>
      </View>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  bar: {
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.bar,
  },
  tabs: {...COLUMN, flexDirection: 'row'},
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: 7,
  },
  selected: {fontWeight: '600'},
}));
