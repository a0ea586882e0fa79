import type { Notifier } from '../../../src/types/services';
import { recordDeviceEvent } from './deviceEvents';

export const notifier: Notifier = {
  async requestPermission() {
    recordDeviceEvent('requestNotificationPermission');
    return true;
  },
  async showNotification({ title, body }) {
    recordDeviceEvent('showNotification', `${title}: ${body}`);
  },
};
