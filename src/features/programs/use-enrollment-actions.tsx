import type { Program } from '@/api/generated/schema';
import { useSheet } from '@/components/sheets/use-sheet';
import { addEnrollment } from '@/database/repositories/enrollments';
import { countRemainingDays, getDefaultWeekdays } from '@/domain/programs/enrollments';
import type { Enrollment } from '@/domain/records';
import { useToday } from '@/hooks/use-today';
import { useWrite } from '@/hooks/use-write';
import { WeekdaysSheet } from './weekdays-sheet';

const STATUS_MESSAGES = {
  active: 'Program resumed',
  paused: 'Program paused. Your place is kept.',
  left: 'You left the program. Your place is kept.',
};

type EnrollmentActions = {
  openEnrolSheet: (program: Program) => void;
  openWeekdaysSheet: (enrollment: Enrollment) => void;
  changeStatus: (enrollment: Enrollment, status: keyof typeof STATUS_MESSAGES) => Promise<boolean>;
};

export function useEnrollmentActions(): EnrollmentActions {
  const today = useToday();
  const write = useWrite();
  const openSheet = useSheet();

  function openEnrolSheet(program: Program): void {
    void openSheet((close) => (
      <WeekdaysSheet
        initialWeekdays={getDefaultWeekdays(today)}
        remainingDayCount={program.days.length}
        submitLabel="Start program"
        onSubmit={async (trainingWeekdays) => {
          const fields = { startDate: today, trainingWeekdays };
          const undoMessage = `${program.name} added to Today`;
          if (await write((writer) => addEnrollment(writer, program, fields), { undoMessage })) close();
        }}
      />
    ));
  }

  function openWeekdaysSheet(enrollment: Enrollment): void {
    void openSheet((close) => (
      <WeekdaysSheet
        initialWeekdays={enrollment.trainingWeekdays}
        remainingDayCount={countRemainingDays(enrollment)}
        submitLabel="Save"
        onSubmit={async (trainingWeekdays) => {
          if (await write((writer) => writer.updateRecord('enrollment', enrollment.id, { trainingWeekdays }))) close();
        }}
      />
    ));
  }

  function changeStatus(enrollment: Enrollment, status: keyof typeof STATUS_MESSAGES): Promise<boolean> {
    const undoMessage = STATUS_MESSAGES[status];
    return write((writer) => writer.updateRecord('enrollment', enrollment.id, { status }), { undoMessage });
  }

  return { openEnrolSheet, openWeekdaysSheet, changeStatus };
}
