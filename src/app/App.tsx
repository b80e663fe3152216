import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { CRASH_REPORTER } from '../shared/device';
import { type Container, ContainerContext } from '../shared/di';
import { ToastProvider } from '../shared/ui';
import { I18N } from './i18n';
import { RootNavigator } from './navigation/RootNavigator';
import { AppearanceProvider } from './providers/AppearanceProvider';
import { ErrorBoundary } from './providers/ErrorBoundary';
import { QueryProvider } from './providers/QueryProvider';
import { StartupGate } from './providers/StartupGate';

export function App({ container }: { container: Container }): ReactElement {
  return (
    <ContainerContext value={container}>
      <I18nextProvider i18n={container.resolve(I18N)}>
        <GestureHandlerRootView style={styles.root}>
          <SafeAreaProvider>
            <AppearanceProvider>
              <ErrorBoundary crashReporter={container.resolve(CRASH_REPORTER)}>
                <QueryProvider container={container}>
                  <StartupGate container={container}>
                    <ToastProvider>
                      <BottomSheetModalProvider>
                        <RootNavigator />
                      </BottomSheetModalProvider>
                    </ToastProvider>
                  </StartupGate>
                </QueryProvider>
              </ErrorBoundary>
            </AppearanceProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </I18nextProvider>
    </ContainerContext>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
