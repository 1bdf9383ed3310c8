import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { CoordinatesSheet } from './components/route/CoordinatesSheet';
import { ToastHost } from './components/Toast';
import { FormattersContext } from './hooks/useFormatters';
import { UserServicesContext, useServices } from './hooks/useServices';
import { createFormatters } from './locales/formatters';
import { RootNavigator } from './navigation/RootNavigator';
import type { RootStackParamList } from './navigation/types';
import { useNavigationTheme } from './navigation/useNavigationTheme';
import { useNotificationTaps } from './navigation/useNotificationTaps';
import type { UserServices } from './services/types';

/** Mounted once per session, so no screen state or toast outlives a sign-out. */
export function SignedInApp({ userServices }: { userServices: UserServices }) {
  const { i18n } = useServices();
  const unitSystem = useStore(userServices.preferences.store, (state) => state.unitSystem);
  const formatters = useMemo(() => createFormatters(i18n, unitSystem), [i18n, unitSystem]);
  const navigationTheme = useNavigationTheme();
  const navigationRef = useNavigationContainerRef<RootStackParamList>();
  const [isNavigationReady, setIsNavigationReady] = useState(false);
  useNotificationTaps(userServices, isNavigationReady ? navigationRef : null);

  return (
    <UserServicesContext value={userServices}>
      <FormattersContext value={formatters}>
        <QueryClientProvider client={userServices.queryClient}>
          <StatusBar style="auto" />
          <NavigationContainer
            ref={navigationRef}
            theme={navigationTheme}
            onReady={() => setIsNavigationReady(true)}
          >
            <BottomSheetModalProvider>
              <RootNavigator />
              <CoordinatesSheet />
            </BottomSheetModalProvider>
          </NavigationContainer>
          <ToastHost />
        </QueryClientProvider>
      </FormattersContext>
    </UserServicesContext>
  );
}
