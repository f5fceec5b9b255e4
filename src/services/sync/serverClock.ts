// Server time, measured by writing the device's lastSeenAt and reading it back.
import type { Device, DeviceSession } from '../../domain/account/user';
import { SERVER_TIMESTAMP } from '../../domain/common/timestampValue';
import type { CoreAdapters } from '../../types/adapters';
import type { AccountStorage } from '../storage/accountStorage';

const STORAGE_KEY = 'serverClock';
/** A slower round trip, such as a write that waited for a connection, gives no usable offset. */
const MAX_ROUND_TRIP_MS = 5_000;

interface ClockMeasurement {
  offsetMs: number;
  confirmedTime: number;
}

export interface ServerClock {
  loadMeasurement(): Promise<void>;
  measureOffset(): Promise<void>;
  /** An estimate of the current server time. */
  getServerTime(): number;
  /** The newest timestamp that the server is known to have produced. */
  getConfirmedTime(): number;
}

export function createServerClock(
  adapters: CoreAdapters,
  storage: AccountStorage,
  session: DeviceSession,
): ServerClock {
  const { backend, getDeviceTime } = adapters;
  const path = `devices/${session.deviceId}`;
  // Replaced by the stored measurement, except directly after sign-in.
  let measurement: ClockMeasurement = {
    offsetMs: session.signedInAt - getDeviceTime(),
    confirmedTime: session.signedInAt,
  };

  return {
    async loadMeasurement() {
      const storedMeasurement = await storage.readValue<ClockMeasurement>(STORAGE_KEY);
      if (storedMeasurement) measurement = storedMeasurement;
      else void storage.writeValue(STORAGE_KEY, measurement);
    },
    async measureOffset() {
      const startTime = getDeviceTime();
      await backend.commitWrites([{ path, fields: { lastSeenAt: SERVER_TIMESTAMP }, merge: true }]);
      const endTime = getDeviceTime();
      const device = await backend.getDocument<Device>(path);
      if (!device || endTime - startTime > MAX_ROUND_TRIP_MS) return;
      // Connection set-up precedes the request, so the acknowledgement is nearer to the timestamp than the midpoint.
      measurement = { offsetMs: device.lastSeenAt - endTime, confirmedTime: device.lastSeenAt };
      await storage.writeValue(STORAGE_KEY, measurement);
    },
    getServerTime: () => getDeviceTime() + measurement.offsetMs,
    getConfirmedTime: () => measurement.confirmedTime,
  };
}
