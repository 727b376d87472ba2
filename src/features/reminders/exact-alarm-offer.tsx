import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import { useEffect, useState } from 'react';
import { NoticeCard } from '@/components/notice-card';
import { subscribeToForeground } from '@/services/app-events';
import { useServices } from '@/services/services-context';

/** Appears on an Android phone that denies exact alarms. */
export function ExactAlarmOffer({ onDismiss }: { onDismiss?: () => unknown }) {
  const { reminderNotifier } = useServices();
  const [hasExactAlarms, setHasExactAlarms] = useState(true);

  useEffect(() => {
    const readSetting = () => void reminderNotifier.hasExactAlarms().then(setHasExactAlarms);
    readSetting();
    return subscribeToForeground(readSetting);
  }, [reminderNotifier]);

  if (hasExactAlarms) return null;
  return (
    <NoticeCard
      icon={AlarmClock}
      title="Alerts can arrive late"
      message="Allow alarms, so that reminders and rest alerts come on time."
      action={{ label: 'Allow alarms', onPress: reminderNotifier.openExactAlarmSettings }}
      onDismiss={onDismiss}
    />
  );
}
