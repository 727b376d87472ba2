import { TrueSheetProvider } from '@lodev09/react-native-true-sheet';
import { Stack } from 'expo-router';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { ServerCacheProvider } from '@/api/server-cache-provider';
import { ThemeProvider } from '@/components/theme-provider';
import { SessionProvider, useSession } from '@/features/auth/session/session-provider';
import { useAppFonts } from './use-app-fonts';

export function RootLayout() {
  return (
    <GestureHandlerRootView>
      <ThemeProvider>
        <KeyboardProvider>
          <TrueSheetProvider>
            <ServerCacheProvider>
              <SessionProvider>
                <RootStack />
              </SessionProvider>
            </ServerCacheProvider>
          </TrueSheetProvider>
        </KeyboardProvider>
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}

function RootStack() {
  const { account } = useSession();
  const areFontsReady = useAppFonts();

  if (!areFontsReady) return null;
  return (
    <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
      <Stack.Protected guard={account !== null}>
        <Stack.Screen name="(app)" />
      </Stack.Protected>
      <Stack.Protected guard={account === null}>
        <Stack.Screen name="(auth)" />
      </Stack.Protected>
    </Stack>
  );
}
