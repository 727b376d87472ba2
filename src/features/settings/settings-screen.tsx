import LogOut from 'lucide-react-native/icons/log-out';
import { Button } from '@/components/button';
import { StackScreen } from '@/components/screens/stack-screen';
import { StackScrollView } from '@/components/screens/stack-scroll-view';
import { useSignOut } from '@/features/auth/use-sign-out';
import { MedicalNote } from '@/features/profile/medical-note';
import { RemindersSection } from '@/features/reminders/reminders-section';

export function SettingsScreen() {
  const signOut = useSignOut();
  return (
    <StackScreen title="Settings">
      <StackScrollView>
        <RemindersSection />
        <Button label="Sign out" icon={LogOut} variant="outline" onPress={signOut} />
        <MedicalNote />
      </StackScrollView>
    </StackScreen>
  );
}
