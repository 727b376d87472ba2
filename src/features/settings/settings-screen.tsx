import Constants from 'expo-constants';
import { router } from 'expo-router';
import Import from 'lucide-react-native/icons/import';
import KeyRound from 'lucide-react-native/icons/key-round';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { ListCard } from '@/components/card';
import { ListRow } from '@/components/list-row';
import { StackScreen } from '@/components/screens/stack-screen';
import { StackScrollView } from '@/components/screens/stack-scroll-view';
import { Section } from '@/components/section';
import { useSheet } from '@/components/sheets/use-sheet';
import { Text } from '@/components/text';
import { ChangePasswordSheet } from '@/features/account/change-password-sheet';
import { ExportRow } from '@/features/account/export-row';
import { FeedbackRow } from '@/features/feedback/feedback-row';
import { MedicalNote } from '@/features/profile/medical-note';
import { RemindersSection } from '@/features/reminders/reminders-section';
import { MealPreferences } from './meal-preferences';
import { SyncCard } from './sync-card';
import { TrainingPreferences } from './training-preferences';
import { UnitAndTimePreferences } from './unit-and-time-preferences';
import { useSignOut } from './use-sign-out';

export function SettingsScreen() {
  const openSheet = useSheet();
  const signOut = useSignOut();

  return (
    <StackScreen title="Settings">
      <StackScrollView>
        <SyncCard />
        <RemindersSection />
        <MealPreferences />
        <TrainingPreferences />
        <UnitAndTimePreferences />
        <Section title="Your data">
          <ListCard>
            <ExportRow />
            <ListRow
              title="Import workouts"
              subtitle="From Strong, Hevy or FitNotes"
              icon={Import}
              area="workout"
              onPress={() => router.navigate('/settings/import')}
            />
          </ListCard>
          <Text variant="bodySmall" color="textSecondary">
            No ads and no tracking. Your data is never sold.
          </Text>
        </Section>
        <Section title="Account">
          <ListCard>
            <ListRow
              title="Passkeys"
              icon={KeyRound}
              area="checkIn"
              onPress={() => router.navigate('/settings/passkeys')}
            />
            <ListRow
              title="Change password"
              icon={LockKeyhole}
              area="checkIn"
              onPress={() => openSheet((close) => <ChangePasswordSheet onClose={close} />)}
            />
            <ListRow
              title="Delete account"
              icon={Trash}
              isDestructive
              onPress={() => router.navigate('/settings/delete-account')}
            />
          </ListCard>
        </Section>
        <ListCard>
          <FeedbackRow />
        </ListCard>
        <Button label="Sign out" icon={LogOut} variant="outline" onPress={signOut} />
        <View>
          <MedicalNote />
          <Text variant="bodySmall" color="textSecondary" align="center">
            Version {Constants.expoConfig?.version}
          </Text>
        </View>
      </StackScrollView>
    </StackScreen>
  );
}
