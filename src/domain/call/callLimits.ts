// Limits of calls.

/** Each pair of devices has its own connection, so a device's bandwidth and CPU time grow with this. */
export const MAX_CALL_SIZE = 8;
export const RING_TIMEOUT_MS = 45_000;
/** An invitation is a lease that is never renewed. */
export const LEASE_DURATION_MS = RING_TIMEOUT_MS;
/** The server discards a transfer that is not complete after this time. */
export const TRANSFER_LEASE_MS = 30_000;
