/** Has no text: every notification shows the same title and body. */
export type ScheduledReminder = {
  id: string;
  /** Epoch milliseconds of the first delivery. */
  triggerAt: number;
  repeat: 'none' | 'daily' | 'weekly';
};

export type ReminderNotifier = {
  /** Shows the system prompt, and resolves to whether notifications are allowed. No other method prompts. */
  requestPermission: () => Promise<boolean>;
  hasPermission: () => Promise<boolean>;
  /** Replaces a pending reminder with the same id. Does nothing without permission or for a past `triggerAt`. */
  schedule: (reminder: ScheduledReminder) => Promise<void>;
  cancel: (id: string) => Promise<void>;
  cancelAll: () => Promise<void>;
};
