// Contracts of the sign-in, profile, contact and account deletion functions.
import { z } from 'zod/v3';
import { defineCallable } from '../common/callableContract';
import { displayNameSchema, emailSchema, handleSchema, signInCodeSchema, uuidSchema } from '../common/inputSchemas';
import type { DeviceSession, PublicProfile, User } from './user';

export interface SignInResult {
  customToken: string;
  session: DeviceSession;
  /** `null` until Profile Setup is complete. */
  user: User | null;
}

export const requestCodeContract = defineCallable()(
  'requestCode',
  z.object({ email: emailSchema, language: z.string().max(16) }),
);

export const verifyCodeContract = defineCallable<SignInResult>()(
  'verifyCode',
  z.object({
    email: emailSchema,
    code: signInCodeSchema,
    device: z.object({ name: z.string().trim().min(1).max(200), platform: z.enum(['ios', 'android', 'desktop']) }),
  }),
);

export const revokeDeviceContract = defineCallable()('revokeDevice', z.object({ deviceId: uuidSchema }));

export const saveProfileContract = defineCallable<User>()(
  'saveProfile',
  z.object({ displayName: displayNameSchema, handle: handleSchema }),
);

export const findUserContract = defineCallable<PublicProfile | null>()('findUser', z.object({ handle: handleSchema }));

const contactActionSchema = z.enum(['request', 'accept', 'decline', 'cancel', 'block', 'unblock']);
export type ContactAction = z.infer<typeof contactActionSchema>;

export const updateContactLinkContract = defineCallable()(
  'updateContactLink',
  z.object({ peerId: uuidSchema, action: contactActionSchema }),
);

/** `code` comes from `requestCode` for the account's own `email`. */
export const deleteAccountContract = defineCallable()(
  'deleteAccount',
  z.object({ email: emailSchema, code: signInCodeSchema }),
);
