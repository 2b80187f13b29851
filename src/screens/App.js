import '../components/sheets/registry';
import {QueryClientProvider} from '@tanstack/react-query';
import {StatusBar, StyleSheet, useColorScheme} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {queryClient} from '../stores/query_client';
import {DARK, LIGHT} from '../theme/colors';
import {ColorsContext} from '../theme/theme';
import RootStack from './stacks/RootStack';
import Startup from './startup/Startup';

export default function App() {
  const colors = useColorScheme() === 'dark' ? DARK : LIGHT;
  return (
    <GestureHandlerRootView
      style={[styles.root, {backgroundColor: colors.page}]}>
      <SafeAreaProvider>
        <ColorsContext value={colors}>
          <StatusBar
            barStyle={colors.isDark ? 'light-content' : 'dark-content'}
          />
          <QueryClientProvider client={queryClient}>
            <Startup>
              <RootStack />
            </Startup>
          </QueryClientProvider>
        </ColorsContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({root: {flex: 1}});
