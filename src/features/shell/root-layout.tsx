import { TrueSheetProvider } from '@lodev09/react-native-true-sheet';
import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import { hideAsync } from 'expo-splash-screen';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { ServerCacheProvider } from '@/api/server-cache-provider';
import { ThemeProvider } from '@/components/theme-provider';
import { FONT_FAMILIES } from '@/constants/typography';
import { SessionProvider, useSession } from '@/features/auth/session/session-provider';
import blackFont from '@assets/fonts/Figtree-Black.ttf';
import boldFont from '@assets/fonts/Figtree-Bold.ttf';
import mediumFont from '@assets/fonts/Figtree-Medium.ttf';

const FONTS = { [FONT_FAMILIES.medium]: mediumFont, [FONT_FAMILIES.bold]: boldFont, [FONT_FAMILIES.black]: blackFont };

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
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const isReady = areFontsLoaded || fontError !== null;

  useEffect(() => {
    if (isReady) void hideAsync();
  }, [isReady]);

  if (!isReady) return null;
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
