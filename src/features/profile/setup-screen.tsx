import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Ruler from 'lucide-react-native/icons/ruler';
import Salad from 'lucide-react-native/icons/salad';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/button';
import { ListCard } from '@/components/card';
import { ChipMultiSelect, ChipSelect } from '@/components/chip-select';
import { HeaderBar } from '@/components/screens/header-bar';
import { StackScrollView } from '@/components/screens/stack-scroll-view';
import { Section } from '@/components/section';
import { Text } from '@/components/text';
import { saveLocalValue } from '@/database/local-values';
import { updateProfile } from '@/database/repositories/profiles';
import type { Profile } from '@/domain/records';
import { useProfile } from '@/hooks/use-profile';
import { useWrite } from '@/hooks/use-write';
import { DayStartRow } from './day-start-row';
import { MedicalNote } from './medical-note';
import { DIET_TAG_OPTIONS, UNIT_SYSTEM_OPTIONS, WEEK_START_OPTIONS } from './profile-options';
import { GymAccessRow, ServingsRow } from './profile-rows';
import { IS_SETUP_PENDING } from './setup-status';

export function SetupScreen() {
  const write = useWrite();
  const [answers, setAnswers] = useState<Partial<Profile>>({});
  const profile = { ...useProfile(), ...answers };

  function updateAnswers(fields: Partial<Profile>): void {
    setAnswers((previousAnswers) => ({ ...previousAnswers, ...fields }));
  }

  function finishSetup(fields: Partial<Profile>): Promise<boolean> {
    return write(async (writer) => {
      await updateProfile(writer, fields);
      await saveLocalValue(writer, IS_SETUP_PENDING, false);
    });
  }

  return (
    <View style={styles.screen}>
      <HeaderBar>
        <Text role="heading" variant="heading" style={styles.title}>
          Make it yours
        </Text>
        <Button label="Skip" variant="plain" size="small" onPress={() => finishSetup({})} />
      </HeaderBar>
      <StackScrollView
        footer={
          <>
            <Button label="Continue" onPress={() => finishSetup(answers)} />
            <MedicalNote />
          </>
        }
      >
        <Text color="textSecondary">All optional, and you can change it in Settings.</Text>
        <Section title="How you eat" icon={Salad}>
          <ChipMultiSelect
            label="Diet"
            options={DIET_TAG_OPTIONS}
            value={profile.dietTags}
            onChange={(dietTags) => updateAnswers({ dietTags })}
          />
        </Section>
        <Section title="Units" icon={Ruler} area="checkIn">
          <ChipSelect
            label="Units"
            options={UNIT_SYSTEM_OPTIONS}
            value={profile.units}
            onChange={(units) => updateAnswers({ units })}
          />
        </Section>
        <Section title="Your week starts on" icon={CalendarDays} area="checkIn">
          <ChipSelect
            label="Week start"
            options={WEEK_START_OPTIONS}
            isSingleRow
            value={profile.weekStart}
            onChange={(weekStart) => updateAnswers({ weekStart })}
          />
        </Section>
        <ListCard>
          <ServingsRow profile={profile} onChange={updateAnswers} />
          <GymAccessRow profile={profile} onChange={updateAnswers} />
          <DayStartRow profile={profile} onChange={updateAnswers} />
        </ListCard>
      </StackScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  title: { flex: 1, paddingLeft: 10 },
});
