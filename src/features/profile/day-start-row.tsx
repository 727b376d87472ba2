import Sunrise from 'lucide-react-native/icons/sunrise';
import { HourSelect } from '@/components/hour-select';
import { ListRow } from '@/components/list-row';
import { Sheet } from '@/components/sheets/sheet';
import { useSheet } from '@/components/sheets/use-sheet';
import { formatClockTime } from '@/domain/date-format';
import type { ProfileRowProps } from './profile-rows';

const TITLE = 'Day starts at';

export function DayStartRow({ profile, onChange }: ProfileRowProps) {
  const openSheet = useSheet();

  function openHourSheet(): void {
    void openSheet((close) => (
      <Sheet title={TITLE} subtitle="For late nights and shifts. Until this hour, Today stays on the day before.">
        <HourSelect
          label={TITLE}
          value={profile.dayStartHour}
          onChange={(dayStartHour) => {
            onChange({ dayStartHour });
            close();
          }}
        />
      </Sheet>
    ));
  }

  const subtitle = profile.dayStartHour === 0 ? 'Midnight' : formatClockTime(profile.dayStartHour, 0);
  return <ListRow title={TITLE} subtitle={subtitle} icon={Sunrise} area="checkIn" onPress={openHourSheet} />;
}
