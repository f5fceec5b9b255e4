// The schema of a favorite's document.
import { z } from 'zod/v3';
import { ATTACHMENT_KINDS } from '../message/message';
import { attachmentSchema } from '../message/messageDecoder';
import type { DocumentSchema } from '../sync/documentSchemas';
import type { FavoriteDocument, NoteVersion } from './favorite';

const versionSchema = z
  .object({
    id: z.string(),
    ownerId: z.string(),
    deleted: z.boolean(),
    isPinned: z.boolean().optional(),
    purgeAt: z.number().optional(),
    updatedAt: z.number(),
    writeId: z.string(),
    baseWriteId: z.string().nullable(),
    revision: z.number(),
    writeLog: z.array(z.string()),
  })
  .passthrough();

const savedItemSchema = versionSchema.extend({
  sourceMessageId: z.string(),
  source: z
    .object({ conversationId: z.string(), chatTitle: z.string(), senderName: z.string(), sentAt: z.number() })
    .passthrough(),
});

const noteTextSchema = z.object({ title: z.string(), bodyMarkdown: z.string() });
const noteContentSchema = noteTextSchema.extend({ attachments: z.array(attachmentSchema).optional() });

export const noteVersionSchema: DocumentSchema<NoteVersion> = noteContentSchema.extend({
  id: z.string(),
  savedAt: z.number(),
});

export const favoriteSchema: DocumentSchema<FavoriteDocument> = z.union([
  versionSchema.extend({
    kind: z.literal('note'),
    ...noteContentSchema.shape,
    isConflictedCopy: z.boolean(),
    conflict: z.object({ noteId: z.string(), deviceId: z.string(), base: noteTextSchema }).optional(),
  }),
  savedItemSchema.extend({ kind: z.literal('message'), bodyMarkdown: z.string() }),
  savedItemSchema.extend({
    kind: z.literal('file'),
    attachment: attachmentSchema,
    // Any attachment can be shown as a file.
    attachmentKind: z.enum(ATTACHMENT_KINDS).catch('file'),
    caption: z.string().optional(),
  }),
  versionSchema.extend({
    kind: z.enum(['note', 'message', 'file']),
    deleted: z.literal(true),
    title: z.undefined(),
    source: z.undefined(),
  }),
]);
