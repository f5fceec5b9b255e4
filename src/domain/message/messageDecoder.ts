// Turns a message document into a ServerMessage, once, where it enters.
import { z } from 'zod/v3';
import {
  ATTACHMENT_KINDS,
  SYSTEM_EVENT_TYPES,
  TEXT_STYLE_NAMES,
  type Attachment,
  type MessageEntity,
  type ServerContent,
  type ServerMessage,
  type UserContent,
} from './message';

const MAX_DATE_MS = 8.64e15;
const timeSchema = z.number().min(-MAX_DATE_MS).max(MAX_DATE_MS).catch(0);

/** Never fails, so that an invalid document still has a position in its chat. */
const envelopeSchema = z.object({
  id: z.string().catch(''),
  conversationId: z.string().catch(''),
  senderId: z.string().catch(''),
  state: z.enum(['sent', 'recalled']).catch('sent'),
  clientSequence: z.number().finite().catch(0),
  createdAt: timeSchema,
  serverAt: timeSchema,
  serverUpdatedAt: timeSchema,
});

export const attachmentSchema: z.ZodType<Attachment> = z
  .object({
    id: z.string(),
    objectKey: z.string(),
    mime: z.string(),
    bytes: z.number().nonnegative(),
    fileName: z.string(),
    width: z.number().positive().optional(),
    height: z.number().positive().optional(),
    durationMs: z.number().nonnegative().optional(),
    waveform: z.string().optional(),
    video: z.object({ width: z.number().positive(), height: z.number().positive() }).optional(),
    preview: z.string().optional(),
  })
  .passthrough();

const userContentSchema = z.object({
  replyToMessageId: z.string().optional(),
  isForwarded: z.boolean().optional(),
  reactions: z.record(z.string()).optional(),
});

const rangeSchema = z.object({ offset: z.number().int().nonnegative(), length: z.number().int().positive() });
const entitySchema: z.ZodType<MessageEntity> = z.discriminatedUnion('type', [
  rangeSchema.extend({ type: z.enum(TEXT_STYLE_NAMES), language: z.string().max(20).optional() }),
  rangeSchema.extend({ type: z.literal('mention'), userId: z.string().max(128) }),
]);

const editableContentSchema = userContentSchema.extend({
  // Rules cannot check the items of a list. Without an unknown or invalid entity, the text is still whole.
  entities: z
    .array(z.unknown())
    .transform((items) => items.flatMap((item) => entitySchema.safeParse(item).data ?? []))
    .optional(),
  editedAt: timeSchema.optional(),
});

const contentSchema: z.ZodType<UserContent | ServerContent, z.ZodTypeDef, unknown> = z.discriminatedUnion('kind', [
  editableContentSchema.extend({ kind: z.literal('text'), body: z.string() }),
  editableContentSchema.extend({
    kind: z.enum(ATTACHMENT_KINDS),
    attachment: attachmentSchema,
    body: z.string().optional(),
    albumId: z.string().optional(),
    albumSize: z.number().optional(),
  }),
  userContentSchema.extend({ kind: z.literal('sharedNote'), body: z.string() }),
  z.object({
    kind: z.literal('call'),
    call: z.object({
      outcome: z.enum(['ended', 'missed', 'declined', 'busy', 'failed']),
      durationSec: z.number(),
      missedUserIds: z.array(z.string()).optional(),
    }),
  }),
  z.object({
    kind: z.literal('system'),
    systemEvent: z.object({
      type: z.enum(SYSTEM_EVENT_TYPES),
      targetIds: z.array(z.string()).optional(),
      title: z.string().optional(),
    }),
  }),
]);

export function decodeMessage(fields: object): ServerMessage {
  const envelope = envelopeSchema.parse(fields);
  if (envelope.state === 'recalled') return { ...envelope, kind: 'recalled' };
  return { ...envelope, ...(contentSchema.safeParse(fields).data ?? { kind: 'unsupported', rawFields: fields }) };
}
