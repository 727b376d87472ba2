/** Has no text: every notification shows the same title and body. */
export type ScheduledReminder = {
  id: string;
  /** Epoch milliseconds of the first delivery. */
  triggerAt: number;
  repeat: 'none' | 'daily' | 'weekly';
};

/** `schedule`, `cancel` and `cancelAll` take effect in call order, whether or not they are awaited. */
export type ReminderNotifier = {
  /** Shows the system prompt, and resolves to whether notifications are allowed. No other method prompts. */
  requestPermission: () => Promise<boolean>;
  hasPermission: () => Promise<boolean>;
  openNotificationSettings: () => Promise<void>;
  /** False on an Android phone that may deliver a notification minutes late. */
  hasExactAlarms: () => Promise<boolean>;
  openExactAlarmSettings: () => Promise<void>;
  /**
   * Replaces a pending reminder with the same id. Without permission, it is deferred until `requestPermission` is
   * granted. Does nothing for a past `triggerAt`, or beyond the platform's limit of pending notifications.
   */
  schedule: (reminder: ScheduledReminder) => Promise<void>;
  listScheduledIds: () => Promise<string[]>;
  cancel: (id: string) => Promise<void>;
  cancelAll: () => Promise<void>;
  /** Calls `listener` with the id of each pressed notification. Returns the function that unsubscribes. */
  subscribeToPresses: (listener: (id: string) => void) => () => void;
};
