// Contracts of the media functions.
import { z } from 'zod/v3';
import { defineCallable } from '../common/callableContract';

/** The uploader's id and a random UUID. firestore.rules has the same pattern. */
export const objectKeySchema = z.string().regex(/^[0-9a-f-]{36}\/[0-9a-f-]{36}$/);

const objectRequestSchema = z.object({ objectKey: objectKeySchema });

export const uploadRequestSchema = objectRequestSchema.extend({
  kind: z.enum(['image', 'file', 'voice', 'avatar']),
  bytes: z.number().int().nonnegative(),
});
export type UploadRequest = z.infer<typeof uploadRequestSchema>;

export interface SignedUpload {
  url: string;
  /** Covered by the signature, as is the content length. */
  headers: Record<string, string>;
}

/** Responds with `null` if the object already exists. */
export const signMediaUploadContract = defineCallable<SignedUpload | null>()('signMediaUpload', uploadRequestSchema);
export const signMediaDownloadContract = defineCallable<string>()('signMediaDownload', objectRequestSchema);
export const removeMediaContract = defineCallable()('removeMedia', objectRequestSchema);
