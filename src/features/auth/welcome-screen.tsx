import { router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import { ScrollView, View } from 'react-native';
import { isSupported as arePasskeysSupported } from 'react-native-passkeys';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePublicClient } from '@/api/client';
import { Button } from '@/components/button';
import { ErrorMessage } from '@/components/form/error-message';
import { NoticeCard } from '@/components/notice-card';
import { Text } from '@/components/text';
import { GUTTER, RADIUS } from '@/constants/layout';
import { MAX_FONT_SCALES } from '@/constants/typography';
import { createThemedStyles } from '@/hooks/use-colors';
import { authenticateWithPasskey } from './passkey-ceremonies';
import { useSession } from './session/session-provider';
import { useAuthRequest } from './use-auth-request';
import { WelcomeMosaic } from './welcome-mosaic';

const END_NOTICES = {
  expired: { title: 'Please sign in again', message: 'Everything you saved is still on this phone.' },
  deleted: { title: 'Your account is deleted', message: 'Its data is gone from this phone too.' },
};

export function WelcomeScreen() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const client = usePublicClient();
  const { startSession, endReason } = useSession();
  const { errorMessage, runRequest } = useAuthRequest();

  async function signInWithPasskey(): Promise<void> {
    const auth = await authenticateWithPasskey(client);
    if (auth) await startSession(auth);
  }

  return (
    <ScrollView
      contentContainerStyle={[styles.screen, { paddingTop: Math.max(insets.top, 10), paddingBottom: insets.bottom }]}
    >
      <View style={styles.hero}>
        <View style={styles.mosaicArea}>
          <WelcomeMosaic />
        </View>
        <Text
          role="heading"
          variant="headingLarge"
          maxFontSizeMultiplier={MAX_FONT_SCALES.compact}
          style={styles.wordmark}
        >
          Evenweek
        </Text>
        {endReason && endReason !== 'signedOut' ? (
          <NoticeCard icon={Info} {...END_NOTICES[endReason]} />
        ) : (
          <Text variant="bodyLarge" color="textSecondary">
            Meals, workouts and a quick check-in. Planned for the week you really have.
          </Text>
        )}
      </View>
      <View style={styles.actions}>
        <ErrorMessage message={errorMessage} />
        <Button label="Create account" onPress={() => router.navigate('/sign-up')} />
        {arePasskeysSupported() && (
          <Button
            label="Sign in with a passkey"
            icon={KeyRound}
            variant="outline"
            onPress={() => runRequest(signInWithPasskey)}
          />
        )}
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
