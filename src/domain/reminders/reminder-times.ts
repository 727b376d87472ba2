import { formatClockTime } from '@/domain/date-format';

type ClockTime = { hour: number; minute: number };

/** Reads the HH:mm of a reminder. */
export function parseReminderTime(time: string): ClockTime {
  return { hour: Number(time.slice(0, 2)), minute: Number(time.slice(3)) };
}

export function serialiseReminderTime({ hour, minute }: ClockTime): string {
  return [hour, minute].map((part) => String(part).padStart(2, '0')).join(':');
}

/** Formats in the phone's locale. */
export function formatReminderTime(time: string): string {
  const { hour, minute } = parseReminderTime(time);
  return formatClockTime(hour, minute);
}
