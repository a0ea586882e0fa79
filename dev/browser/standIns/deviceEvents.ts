export interface DeviceEvent {
  type: string;
  detail: string;
}

declare global {
  interface Window {
    /** What the app has asked of the phone. Browser tests read it. */
    deviceEvents: DeviceEvent[];
  }
}

export const DEVICE_EVENT_CHANNEL = 'deviceEvents';

const channel = new BroadcastChannel(DEVICE_EVENT_CHANNEL);
window.deviceEvents = [];

/** Records an action that a browser cannot perform, and shows it in the launcher. */
export function recordDeviceEvent(type: string, detail = ''): void {
  window.deviceEvents.push({ type, detail });
  channel.postMessage({ type, detail });
}
