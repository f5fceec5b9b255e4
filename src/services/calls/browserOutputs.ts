// The audio output devices that a browser offers besides the system's default.
import { DEFAULT_OUTPUT_ID } from '../../domain/call/call';

export async function listBrowserOutputs(): Promise<Pick<MediaDeviceInfo, 'deviceId' | 'label'>[]> {
  const devices = await navigator.mediaDevices.enumerateDevices();
  return devices.filter(({ kind, deviceId }) => kind === 'audiooutput' && deviceId && deviceId !== DEFAULT_OUTPUT_ID);
}
