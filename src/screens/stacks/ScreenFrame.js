import {useHeaderHeight} from '@react-navigation/elements';
import {useIsFocused} from '@react-navigation/native';
import {ErrorBoundary} from 'react-error-boundary';
import {KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import SyncBanners from '../../components/account/sync_banners';
import InertWhileCovered from '../../components/common/inert';
import NoticeBar from '../../components/common/notice_bar';
import {SheetsOfModal} from '../../components/sheets/prompts';
import {reportCrash} from '../../stores/services';
import Crashed from '../startup/Crashed';

const SIDES = ['left', 'right'];

const NoticesWhileFocused = () => useIsFocused() && <NoticeBar />;

// What every screen stands in: clear of the keyboard and the safe areas, with
// the notices around it and a way back if it throws.
export default function ScreenFrame({route, options, children}) {
  const {hasTabs, headerShown = true, presentation} = options;
  const edges = [
    ...SIDES,
    ...(headerShown ? [] : ['top']),
    ...(hasTabs ? [] : ['bottom']),
  ];
  return (
    <InertWhileCovered>
      {/* Outermost, or it would pad for the home bar above the keyboard too. */}
      <SafeAreaView role="main" edges={edges} style={styles.fill}>
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={useHeaderHeight()}
          style={styles.fill}>
          <SyncBanners />
          {/* A floating button keeps within this, clear of the notices. */}
          <View style={styles.fill}>
            <ErrorBoundary FallbackComponent={Crashed} onError={reportCrash}>
              {children}
            </ErrorBoundary>
          </View>
          {!hasTabs && <NoticesWhileFocused />}
        </KeyboardAvoidingView>
      </SafeAreaView>
      {presentation && <SheetsOfModal route={route} />}
    </InertWhileCovered>
  );
}

const styles = StyleSheet.create({fill: {flex: 1}});
