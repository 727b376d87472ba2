import { router } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/button';
import { Text } from '@/components/text';
import { GUTTER, RADIUS } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/use-colors';
import { WelcomeMosaic } from './welcome-mosaic';

export function WelcomeScreen() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <ScrollView
      contentContainerStyle={[styles.screen, { paddingTop: Math.max(insets.top, 10), paddingBottom: insets.bottom }]}
    >
      <View style={styles.hero}>
        <View style={styles.mosaicArea}>
          <WelcomeMosaic />
        </View>
        <Text role="heading" variant="headingLarge" maxFontSizeMultiplier={1.3} style={styles.wordmark}>
          Evenweek
        </Text>
        <Text variant="bodyLarge" color="textSecondary">
          Meals, workouts and a quick check-in. Planned for the week you really have.
        </Text>
      </View>
      <View style={styles.actions}>
        <Button label="Create account" onPress={() => router.navigate('/sign-up')} />
        <Button label="Sign in with email" icon={Mail} variant="outline" onPress={() => router.navigate('/sign-in')} />
        <Text variant="bodySmall" color="textSecondary" align="center">
          No ads. Your data stays yours.
        </Text>
      </View>
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flexGrow: 1 },
  hero: {
    flexGrow: 1,
    gap: 4,
    overflow: 'hidden',
    marginHorizontal: 10,
    padding: GUTTER,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.mealTint,
  },
  mosaicArea: { flexGrow: 1, minHeight: 100 },
  wordmark: { fontSize: 42, lineHeight: 48, letterSpacing: -1 },
  actions: { gap: 10, padding: GUTTER },
}));
