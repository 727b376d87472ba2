import type { ErrorBoundaryProps } from 'expo-router';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { ThemeProvider } from '@/components/theme-provider';
import { createThemedStyles } from '@/hooks/use-colors';
import { useAppFonts } from './use-app-fonts';

/** Retrying mounts the app again from what is stored. It clears nothing. */
export function ErrorScreen({ retry }: ErrorBoundaryProps) {
  const areFontsReady = useAppFonts();
  if (!areFontsReady) return null;
  return (
    <ThemeProvider>
      <ErrorContent onRetry={retry} />
    </ThemeProvider>
  );
}

function ErrorContent({ onRetry }: { onRetry: () => Promise<void> }) {
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <EmptyState
        illustration="plan"
        title="Something went wrong"
        message="Everything you saved is still on this phone."
      >
        <Button label="Try again" onPress={onRetry} />
      </EmptyState>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
