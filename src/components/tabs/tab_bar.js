import {memo, useEffect, useState} from 'react';
import {Keyboard, Platform, View} from 'react-native';
import {t} from '../../locales/i18n';
import {COLUMN_WIDTH} from '../../theme/metrics';
import {themedStyles} from '../../theme/theme';
import AppText from '../common/app_text';
import Icon from '../common/icon';
import NoticeBar from '../common/notice_bar';
import Touchable from '../common/touchable';

const WHEN = Platform.OS === 'ios' ? 'Will' : 'Did';

function useIsKeyboardUp() {
  const [isUp, setIsUp] = useState(false);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener(`keyboard${WHEN}Show`, () => setIsUp(true)),
      Keyboard.addListener(`keyboard${WHEN}Hide`, () => setIsUp(false)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);
  return isUp;
}

const Tab = memo(function TabButton({name, title, icon, isOpen, navigate}) {
  const styles = useStyles();
  const tone = isOpen ? 'accentText' : 'muted';
  return (
    <Touchable
      role="tab"
      testID="project tab"
      label={Platform.OS === 'ios' ? t('tabs.spoken', {title}) : title}
      aria-selected={isOpen}
      accessibilityLargeContentTitle={title}
      accessibilityShowsLargeContentViewer
      style={styles.tab}
      onPress={() => navigate(name)}>
      <Icon name={icon} tone={tone} />
      {/* Five names share the width. */}
      <AppText
        type="tab"
        tone={tone}
        allowFontScaling={false}
        numberOfLines={1}>
        {title}
      </AppText>
    </Touchable>
  );
});

// It looks like the navigator's own, in a third of the views. Above a keyboard
// it would take the room that search results need.
function TabBar({state, descriptors, navigation, insets}) {
  const styles = useStyles();
  return (
    !useIsKeyboardUp() && (
      <View role="tablist" style={[styles.bar, {paddingBottom: insets.bottom}]}>
        {state.routes.map(({key, name}, index) => (
          <Tab
            key={key}
            name={name}
            title={descriptors[key].options.title}
            icon={descriptors[key].options.icon}
            isOpen={index === state.index}
            navigate={navigation.navigate}
          />
        ))}
      </View>
    )
  );
}

// Each tab's options are `{title, icon}`.
export const tabBarWithNotices = props => (
  <>
    <NoticeBar />
    <TabBar {...props} />
  </>
);

const useStyles = themedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    justifyContent: 'center',
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.bar,
  },
  tab: {
    flex: 1,
    maxWidth: COLUMN_WIDTH / 5,
    height: 48,
    alignItems: 'center',
    gap: 3,
  },
}));
