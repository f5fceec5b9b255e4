// The microphones or outputs that a browser offers besides the system's default.
import { DEFAULT_DEVICE_ID } from '../../domain/call/localCall';

export async function listBrowserDevices(
  kind: MediaDeviceKind,
): Promise<Pick<MediaDeviceInfo, 'deviceId' | 'label'>[]> {
  const devices = await navigator.mediaDevices.enumerateDevices();
  return devices.filter((device) => device.kind === kind && device.deviceId && device.deviceId !== DEFAULT_DEVICE_ID);
}
