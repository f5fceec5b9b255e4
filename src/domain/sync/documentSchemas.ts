// Schemas of the synced documents. They keep unknown fields, so a device stores what a later release adds.
import { z } from 'zod/v3';
import type { ContactLink } from '../account/user';
import type { CallNoteLink } from '../call/localCall';
import type { Conversation, ConversationState, Membership, Roster } from '../conversation/conversation';
import type { MessageReference } from '../message/message';
import { decodeMessage } from '../message/messageDecoder';

export type DocumentSchema<T> = z.ZodType<T, z.ZodTypeDef, unknown>;

const documentSchema = z.object({ id: z.string() }).passthrough();
const userIdsSchema = z.array(z.string());
const conversationKindSchema = z.enum(['direct', 'group']);
const profilesSchema = z.record(
  documentSchema.extend({ handle: z.string(), displayName: z.string(), avatarKey: z.string().nullable() }),
);

export const conversationSchema: DocumentSchema<Conversation> = documentSchema.extend({
  kind: conversationKindSchema,
  title: z.string().nullable(),
  ownerId: z.string().nullable(),
  memberIds: userIdsSchema,
  lastMessage: z.record(z.unknown()).transform(decodeMessage).nullable(),
  lastMessageAt: z.number(),
  revision: z.number(),
  rosterRevision: z.number(),
  photoKey: z.string().nullish(),
  description: z.string().optional(),
  joinRequestCount: z.number().optional(),
  joinRequestedAt: z.number().optional(),
  activeCallId: z.string().nullish(),
  pinnedMessages: z.array(z.object({ id: z.string(), serverAt: z.number() })).optional(),
  createdAt: z.number(),
  serverUpdatedAt: z.number(),
});

export const membershipSchema: DocumentSchema<Membership> = documentSchema.extend({
  conversationId: z.string(),
  conversationKind: conversationKindSchema,
  userId: z.string(),
  role: z.enum(['owner', 'member']).catch('member'),
  joinedAt: z.number(),
  lastReadMessageId: z.string().nullable(),
  lastReadAt: z.number(),
  lastReadSequence: z.number().optional(),
});

export const conversationStateSchema: DocumentSchema<ConversationState> = documentSchema.extend({
  muted: z.boolean().optional(),
  mutedUntil: z.number().optional(),
  isArchived: z.boolean().optional(),
  isMarkedUnread: z.boolean().optional(),
  draft: z.object({ text: z.string(), replyToMessageId: z.string().nullable(), updatedAt: z.number() }).optional(),
  nickname: z.string().optional(),
  removedAt: z.number().nullish(),
  title: z.string().optional(),
  pastPeriods: z.record(z.number()).optional(),
  hasAllPeriods: z.boolean().optional(),
  historyRevision: z.number().optional(),
  isGroupRemoved: z.boolean().optional(),
});

export const hiddenMessageSchema: DocumentSchema<MessageReference> = documentSchema.extend({
  conversationId: z.string(),
});

export const callNoteLinkSchema: DocumentSchema<CallNoteLink> = documentSchema.extend({ noteId: z.string() });

export const rosterSchema: DocumentSchema<Roster> = z.object({
  conversationId: z.string(),
  revision: z.number(),
  profiles: profilesSchema,
});

export const contactLinkSchema: DocumentSchema<ContactLink> = documentSchema.extend({
  userIds: userIdsSchema,
  requesterId: z.string(),
  addresseeId: z.string(),
  state: z.enum(['pending', 'accepted', 'declined', 'blocked', 'cancelled']),
  blockerIds: userIdsSchema,
  wasAccepted: z.boolean(),
  profiles: profilesSchema,
  createdAt: z.number(),
  serverUpdatedAt: z.number(),
});
