export interface Reminder {
  /** Replaces the daily local notification. Resolves to false when permission is denied. */
  scheduleDaily(minuteOfDay: number): Promise<boolean>;
  cancel(): Promise<void>;
}
