// Users, their devices and their contact links.
import type { LanguageCode } from '../../i18n/languages';

export interface PublicProfile {
  id: string;
  handle: string;
  displayName: string;
  avatarKey: string | null;
  /** Set on the device only, while `displayName` is the user's nickname for this person. */
  publicName?: string;
}

export interface User extends PublicProfile {
  /** `null` follows each device's system language. */
  language: LanguageCode | null;
  createdAt: number;
}

/** The data that functions send to a device through `deviceSessions/{deviceId}`, which it listens to anyway. */
export interface SessionDocument {
  profileRevision?: number;
  sendPausedUntil?: number;
}

export type DevicePlatform = 'ios' | 'android' | 'desktop';

export interface Device {
  id: string;
  userId: string;
  name: string;
  platform: DevicePlatform;
  pushToken: string | null;
  lastSeenAt: number;
}

export interface DeviceSession {
  userId: string;
  deviceId: string;
  email: string;
  /** Server time. */
  signedInAt: number;
}

/** `cancelled` is the tombstone of a link that no longer connects its users. */
export type ContactLinkState = 'pending' | 'accepted' | 'declined' | 'blocked' | 'cancelled';

export interface ContactLink {
  /** Also the id of the pair's direct conversation. */
  id: string;
  userIds: string[];
  requesterId: string;
  addresseeId: string;
  state: ContactLinkState;
  blockerIds: string[];
  /** Whether the last unblock restores `accepted`. */
  wasAccepted: boolean;
  profiles: Record<string, PublicProfile>;
  createdAt: number;
  serverUpdatedAt: number;
}
