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
          {state.routes.map((route, index) => {
            const {title, icon} = descriptors[route.key].options;
            const isSelected = index === state.index;
            const tone = isSelected ? 'accentText' : 'muted';
            return (
              <Touchable
                key={route.key}
                role="tab"
                label={title}
                aria-selected={isSelected}
                style={styles.tab}
                onPress={() => navigation.navigate(route.name, route.params)}>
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
          })}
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
