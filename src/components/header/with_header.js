import {useNavigation} from '@react-navigation/native';
import {useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {t} from '../../locales/i18n';
import {themedStyles} from '../../theme/theme';
import AppText from '../common/app_text';
import IconButton from '../common/icon_button';
import {SetHeaderContext} from './header_options';

// Sides of one width keep the title in the middle.
const WIDE_SIDE = {minWidth: 96};

// The navigator's own header would draw the whole stack again for each title or
// button that a screen sets. `leave` is 'back' or 'close', if there is a way out.
export default function WithHeader({name, leave, padding, children}) {
  const styles = useStyles();
  const {goBack} = useNavigation();
  const [{title = name, buttons}, setHeader] = useState({});
  const leaveButton = useMemo(
    () =>
      leave && (
        <IconButton
          icon={leave}
          size={24}
          label={t(`action.${leave}`)}
          onPress={goBack}
        />
      ),
    [leave, goBack],
  );
  return (
    <>
      <View role="banner" style={[styles.bar, padding]}>
        <View style={[styles.side, buttons && WIDE_SIDE]}>{leaveButton}</View>
        <AppText
          role="heading"
          aria-level={1}
          type="title"
          numberOfLines={1}
          maxFontSizeMultiplier={1.5}
          style={styles.title}>
          {title}
        </AppText>
        <View style={[styles.side, styles.right, buttons && WIDE_SIDE]}>
          {buttons}
        </View>
      </View>
      <SetHeaderContext value={setHeader}>{children}</SetHeaderContext>
    </>
  );
}

const useStyles = themedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.bar,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
  },
  side: {
    flexDirection: 'row',
    alignItems: 'center',
    minWidth: 48,
    minHeight: 55,
  },
  right: {justifyContent: 'flex-end', paddingRight: 4},
  title: {flex: 1, textAlign: 'center'},
}));
