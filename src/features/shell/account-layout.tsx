import { Stack } from 'expo-router';
import { Provider as AtomProvider } from 'jotai';
import { View } from 'react-native';
import { SheetHost } from '@/components/sheets/sheet-host';
import { findProfile } from '@/database/repositories/profiles';
import { useSession } from '@/features/auth/session/session-provider';
import { SetupScreen } from '@/features/profile/setup-screen';
import { IS_SETUP_PENDING } from '@/features/profile/setup-status';
import { RunGuidance } from '@/features/runs/run-guidance';
import { AccountContext } from '@/hooks/use-account';
import { createThemedStyles } from '@/hooks/use-colors';
import { useLocalValue } from '@/hooks/use-local-value';
import { ProfileContext } from '@/hooks/use-profile';
import { useStoreQuery } from '@/hooks/use-store-query';
import { HAS_COMPLETED_FIRST_PULL } from '@/sync/sync-values';
import { BackgroundTasks } from './background-tasks';
import { FirstPullScreen } from './first-pull-screen';
import { RouteToastHost } from './route-toast-host';

/** Everything beneath this layout, atoms included, is discarded when the account signs out. */
export function AccountLayout() {
  const styles = useStyles();
  const { account } = useSession();
  if (!account) return null;

  return (
    <AccountContext value={account}>
      <AtomProvider>
        <View style={styles.container}>
          <AccountContent />
          <RouteToastHost />
        </View>
      </AtomProvider>
    </AccountContext>
  );
}

function AccountContent() {
  const profile = useStoreQuery({ key: ['profile'], topics: ['profile'], read: findProfile });
  const hasCompletedFirstPull = useLocalValue(HAS_COMPLETED_FIRST_PULL);
  const isSetupPending = useLocalValue(IS_SETUP_PENDING);
  if (profile === undefined || hasCompletedFirstPull === undefined || isSetupPending === undefined) return null;

  // Until the first pull ends, a write could replace a record that this phone has not seen yet.
  const isPulled = hasCompletedFirstPull && profile !== null;
  return (
    <ProfileContext value={profile}>
      {!isPulled && <FirstPullScreen />}
      {isPulled && (isSetupPending ? <SetupScreen /> : <Stack screenOptions={{ headerShown: false }} />)}
      {isPulled && <BackgroundTasks />}
      {isPulled && <RunGuidance />}
      <SheetHost />
    </ProfileContext>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flex: 1, backgroundColor: colors.background },
}));
