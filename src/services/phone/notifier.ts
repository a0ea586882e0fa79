import notifee, {
  AndroidVisibility,
  AuthorizationStatus,
} from '@notifee/react-native';
import { displayName } from '../../../app.json';
import type { Notifier } from '../../types/services';

export const notifier: Notifier = {
  async requestPermission() {
    const { authorizationStatus } = await notifee.requestPermission();
    return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
  },

  async showNotification({ title, body }) {
    const channelId = await notifee.createChannel({
      id: 'messages',
      name: displayName,
    });
    await notifee.displayNotification({
      title,
      body,
      android: {
        channelId,
        smallIcon: 'ic_guinze',
        visibility: AndroidVisibility.PRIVATE,
        // Opens the app.
        pressAction: { id: 'default' },
      },
    });
  },
};
