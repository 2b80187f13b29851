import {useEffect} from 'react';
import {Platform, ScrollView, View} from 'react-native';
import ActionSheet, {useSheetRef} from 'react-native-actions-sheet';
import {t} from '../../locales/i18n';
import {rootNavigator} from '../../stores/root_navigator';
import {COLUMN_WIDTH, GUTTER} from '../../theme/metrics';
import {themedStyles} from '../../theme/theme';
import AppText from '../common/app_text';
import Button from '../common/button';
import NoticeBar from '../common/notice_bar';

const IS_WEB = Platform.OS === 'web';

// web/page.css finds the sheet by this.
const TEST_IDS = {sheet: 'sheet'};

let isHoldingText = false;

// The stack's listeners. A browser's Back would close the screen under a sheet.
export const STAYS_UNDER_TEXT = {
  beforeRemove: event => isHoldingText && event.preventDefault(),
};

export function useCloseSheet() {
  const sheet = useSheetRef();
  return answer => {
    isHoldingText = false;
    // Wrapped, since the library drops an answer that is falsy.
    sheet.current.hide({answer});
  };
}

// A sheet with text keeps its screen. Any other goes when its screen does.
function useBrowserBack(holdsText) {
  const sheet = useSheetRef();
  useEffect(() => {
    isHoldingText = holdsText;
    const screen = () => rootNavigator.getCurrentRoute().key;
    const openedOn = screen();
    const stopListening = rootNavigator.addListener('state', () => {
      if (!holdsText && screen() !== openedOn) {
        sheet.current.hide();
      }
    });
    return () => {
      isHoldingText = false;
      stopListening();
    };
  }, [holdsText, sheet]);
}

// The library gives no way to name the dialog that it makes in a browser.
const nameDialog = title => node => {
  if (IS_WEB) {
    node?.closest('[aria-modal]').setAttribute('aria-label', title);
  }
};

// The frame of every sheet. With `hasList`, the children do their own scrolling.
// While it `holdsText`, neither a stray tap outside nor Back closes it.
export default function Sheet({
  title,
  closeTitle,
  hasList,
  holdsText,
  children,
}) {
  const styles = useStyles();
  const close = useCloseSheet();
  useBrowserBack(holdsText);
  return (
    <ActionSheet
      // In a browser a closing sheet would swallow the next keys typed.
      animated={!IS_WEB}
      closeOnTouchBackdrop={!holdsText}
      closeOnPressBack={IS_WEB || !holdsText}
      drawUnderStatusBar={false}
      defaultOverlayOpacity={0.45}
      testIDs={TEST_IDS}
      containerStyle={styles.sheet}
      backdropProps={{'aria-hidden': true, tabIndex: -1}}>
      <View ref={nameDialog(title)} style={styles.header}>
        <AppText
          role="heading"
          aria-level={2}
          type="title"
          numberOfLines={3}
          style={styles.title}>
          {title}
        </AppText>
        <Button
          kind="link"
          title={closeTitle ?? t('action.cancel')}
          onPress={() => close()}
        />
      </View>
      {hasList ? (
        <View style={[styles.body, styles.content]}>{children}</View>
      ) : (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={styles.body}
          contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
      )}
      <NoticeBar failuresOnly />
    </ActionSheet>
  );
}

const useStyles = themedStyles(colors => ({
  sheet: {
    maxWidth: COLUMN_WIDTH,
    borderTopLeftRadius: 16,
    borderTopRightRadius: 16,
    backgroundColor: colors.sheet,
  },
  // With large text, Cancel goes above the title, which would break inside words.
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    justifyContent: 'flex-end',
    alignItems: 'center',
    columnGap: 8,
    padding: 7,
    paddingLeft: GUTTER,
  },
  title: {flexGrow: 1, flexShrink: 1, flexBasis: 190, marginVertical: 4},
  body: {flexGrow: 0, flexShrink: 1},
  content: {gap: 10, paddingHorizontal: GUTTER, paddingBottom: GUTTER},
}));
