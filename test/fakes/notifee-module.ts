import type { AndroidChannel, Notification, TimestampTrigger } from '@notifee/react-native';

/** The native half of Notifee, with the methods that its JavaScript calls on either platform. */
class NotifeeModule {
  readonly ANDROID_API_LEVEL = 34;
  isAuthorised = true;
  areExactAlarmsGranted = true;
  hasBlockedChannel = false;
  promptCount = 0;
  channels: AndroidChannel[] = [];
  pendingById = new Map<string, { notification: Notification; trigger: TimestampTrigger }>();

  resetState() {
    Object.assign(this, new NotifeeModule());
  }

  addListener() {}

  removeListeners() {}

  async getNotificationSettings() {
    return { authorizationStatus: Number(this.isAuthorised), android: { alarm: Number(this.areExactAlarmsGranted) } };
  }

  async requestPermission() {
    this.promptCount += 1;
    return this.getNotificationSettings();
  }

  async createChannel(channel: AndroidChannel) {
    this.channels.push(channel);
  }

  async isChannelBlocked() {
    return this.hasBlockedChannel;
  }

  async createTriggerNotification(notification: Notification & { id: string }, trigger: TimestampTrigger) {
    this.pendingById.set(notification.id, { notification, trigger });
  }

  async getTriggerNotificationIds() {
    return [...this.pendingById.keys()];
  }

  async cancelNotification(id: string) {
    this.pendingById.delete(id);
  }

  async cancelAllNotificationsWithIds(ids: string[]) {
    ids.forEach((id) => this.pendingById.delete(id));
  }
}

export const notifeeModule = new NotifeeModule();
