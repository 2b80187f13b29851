import {useIsFocused} from '@react-navigation/native';
import {ErrorBoundary} from 'react-error-boundary';
import {KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import SyncBanners from '../../components/account/sync_banners';
import InertWhileCovered from '../../components/common/inert';
import NoticeBar from '../../components/common/notice_bar';
import WithHeader from '../../components/header/with_header';
import {SheetsOfModal} from '../../components/sheets/prompts';
import {t} from '../../locales/i18n';
import {ROUTES} from '../../rules/routes';
import {reportCrash} from '../../stores/CrashReports';
import Crashed from '../startup/Crashed';

const NoticesWhileFocused = () => useIsFocused() && <NoticeBar />;

// What every screen stands in: under its header, clear of the keyboard and the
// safe areas, with the notices around it and a way back if it throws.
export default function ScreenFrame({route, options, children}) {
  const {top, bottom, left, right} = useSafeAreaInsets();
  const {name} = route;
  const isModal = Boolean(options.presentation);
  const hasTabs = Boolean(ROUTES[name].tabs);
  const hasHeader = name !== 'Welcome';
  // A margin, since padding would stay above the keyboard too.
  const margins = {
    marginTop: hasHeader ? 0 : top,
    marginBottom: hasTabs ? 0 : bottom,
    marginLeft: left,
    marginRight: right,
  };
  const body = (
    <KeyboardAvoidingView
      role="main"
      behavior="padding"
      style={[styles.fill, margins]}>
      <SyncBanners screen={name} />
      {/* A floating button keeps within this, clear of the notices. */}
      <View style={styles.fill}>
        <ErrorBoundary FallbackComponent={Crashed} onError={reportCrash}>
          {children}
        </ErrorBoundary>
      </View>
      {!hasTabs && <NoticesWhileFocused />}
    </KeyboardAvoidingView>
  );
  return (
    <InertWhileCovered>
      {hasHeader ? (
        <WithHeader
          name={t(`screen.${name}`)}
          leave={name !== 'Projects' && (isModal ? 'close' : 'back')}
          padding={{paddingTop: top, paddingLeft: left, paddingRight: right}}>
          {body}
        </WithHeader>
      ) : (
        body
      )}
      {isModal && <SheetsOfModal route={route} />}
    </InertWhileCovered>
  );
}

const styles = StyleSheet.create({fill: {flex: 1}});
