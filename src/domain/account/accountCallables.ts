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

export type CodePurpose = 'signIn' | 'deletion';

/** The newest code in the mailbox. During a resend cooldown, it is that of an earlier request. */
export interface IssuedCode {
  codeLength: number;
  ageMs: number;
}

const codeRequestSchema = z.object({ email: emailSchema, language: z.string().max(16) });

export const requestSignInCodeContract = defineCallable<IssuedCode>()('requestCode', codeRequestSchema);

const signInRequestSchema = z.object({
  email: emailSchema,
  code: signInCodeSchema,
  device: z.object({ name: z.string().trim().min(1).max(200), platform: z.enum(['ios', 'android', 'desktop']) }),
  /** A secret idempotency key. Without it, the request cannot be repeated. */
  signInId: uuidSchema.optional(),
});
export type SignInRequest = z.infer<typeof signInRequestSchema>;

export const verifyCodeContract = defineCallable<SignInResult>()('verifyCode', signInRequestSchema);

/** For a device whose session has been deleted. */
export const getSignOutReasonContract = defineCallable<'revoked' | 'accountDeleted' | 'suspended'>()(
  'getSignOutReason',
  z.object({}),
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

/** `email` is the account's own address. */
export const requestDeletionCodeContract = defineCallable<IssuedCode>()('requestDeletionCode', codeRequestSchema);

/** `code` comes from `requestDeletionCode`. */
export const deleteAccountContract = defineCallable()(
  'deleteAccount',
  z.object({ email: emailSchema, code: signInCodeSchema }),
);
