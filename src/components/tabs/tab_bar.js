import {BottomTabBar} from '@react-navigation/bottom-tabs';
import {StyleSheet} from 'react-native';
import Icon from '../common/icon';
import NoticeBar from '../common/notice_bar';
import Touchable from '../common/touchable';

export const tabBarWithNotices = props => (
  <>
    <NoticeBar />
    <BottomTabBar {...props} />
  </>
);

// A `Touchable`, so that the second half of a double tap changes no tab. It
// leaves out `href`, which would load the page again in a browser.
const tabBarButton = props => (
  <Touchable
    role="tab"
    testID="project tab"
    label={props['aria-label']}
    aria-selected={props['aria-selected']}
    accessibilityLargeContentTitle={props.accessibilityLargeContentTitle}
    accessibilityShowsLargeContentViewer
    style={[props.style, styles.tab]}
    onPress={props.onPress}>
    {props.children}
  </Touchable>
);

export const tabOptions = ({title, icon}, colors) => ({
  title,
  tabBarButton,
  tabBarIcon: ({focused}) => (
    <Icon name={icon} tone={focused ? 'accentText' : 'muted'} />
  ),
  tabBarInactiveTintColor: colors.muted,
  // Above a keyboard it would take the room that search results need.
  tabBarHideOnKeyboard: true,
  // Five names share the width.
  tabBarAllowFontScaling: false,
  tabBarLabelStyle: styles.label,
});

const styles = StyleSheet.create({
  tab: {paddingHorizontal: 0, paddingVertical: 2},
  label: {fontSize: 11},
});
