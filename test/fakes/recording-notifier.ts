import type { ReminderNotifier, ScheduledReminder } from '@/services/reminder-notifier';

export class RecordingNotifier implements ReminderNotifier {
  /** What the member answers to the system prompt. */
  promptAnswer = true;
  promptCount = 0;
  isGranted = false;
  areExactAlarmsGranted = true;
  readonly scheduledReminders = new Map<string, ScheduledReminder>();

  requestPermission = async () => {
    this.promptCount += 1;
    this.isGranted = this.promptAnswer;
    return this.isGranted;
  };
  hasPermission = async () => this.isGranted;
  openNotificationSettings = jest.fn();
  hasExactAlarms = async () => this.areExactAlarmsGranted;
  openExactAlarmSettings = jest.fn();
  schedule = async (reminder: ScheduledReminder) => void this.scheduledReminders.set(reminder.id, reminder);
  listScheduledIds = async () => [...this.scheduledReminders.keys()];
  cancel = async (id: string) => void this.scheduledReminders.delete(id);
  cancelAll = async () => this.scheduledReminders.clear();
  subscribeToPresses = () => () => undefined;
}
