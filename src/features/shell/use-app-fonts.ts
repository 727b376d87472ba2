import { useFonts } from 'expo-font';
import { hideAsync } from 'expo-splash-screen';
import { useEffect } from 'react';
import { FONT_FAMILIES } from '@/constants/typography';
import blackFont from '@assets/fonts/Figtree-Black.ttf';
import boldFont from '@assets/fonts/Figtree-Bold.ttf';
import mediumFont from '@assets/fonts/Figtree-Medium.ttf';

const FONTS = { [FONT_FAMILIES.medium]: mediumFont, [FONT_FAMILIES.bold]: boldFont, [FONT_FAMILIES.black]: blackFont };

/** Returns whether text can be shown, and hides the splash screen then. After an error the system font is used. */
export function useAppFonts(): boolean {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const isReady = areFontsLoaded || fontError !== null;

  useEffect(() => {
    if (isReady) void hideAsync();
  }, [isReady]);

  return isReady;
}
