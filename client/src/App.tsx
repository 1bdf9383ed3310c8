import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { ErrorBoundary } from './components/ErrorBoundary';
import { LoadingState } from './components/LoadingState';
import { DeviceViewsContext, type DeviceViews } from './hooks/useDeviceViews';
import { ServicesContext } from './hooks/useServices';
import { createStylesHook } from './hooks/useTheme';
import { SignInScreen } from './screens/SignInScreen';
import type { Services } from './services/types';
import { SignedInApp } from './SignedInApp';

interface AppProps {
  services: Services;
  views: DeviceViews;
}

export function App({ services, views }: AppProps) {
  const styles = useStyles();
  const { isRestoring, userServices } = useStore(services.session.store);

  function renderSession() {
    if (isRestoring) return <LoadingState />;
    return userServices === null ? <SignInScreen /> : <SignedInApp userServices={userServices} />;
  }

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <I18nextProvider i18n={services.i18n}>
          <ServicesContext value={services}>
            <DeviceViewsContext value={views}>
              <ErrorBoundary>{renderSession()}</ErrorBoundary>
            </DeviceViewsContext>
          </ServicesContext>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({ root: { flex: 1, backgroundColor: colors.page } }));
