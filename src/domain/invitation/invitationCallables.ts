// Contracts of the functions that manage and open invitation links.
import { z } from 'zod/v3';
import type { PublicProfile } from '../account/user';
import { defineCallable } from '../common/callableContract';
import { uuidSchema } from '../common/inputSchemas';

export const MAX_JOIN_REQUEST_COUNT = 200;

/** A link as its owner sees it. */
export interface InvitationLink {
  token: string;
  requiresApproval: boolean;
  /** Oldest first. */
  requesters: PublicProfile[];
}

export type JoinStatus = 'open' | 'needsApproval' | 'requested' | 'member' | 'full' | 'removed';

export interface GroupPreview {
  kind: 'group';
  conversationId: string;
  title: string;
  description: string;
  photoKey: string | null;
  memberCount: number;
  status: JoinStatus;
}

/** A link as its recipient sees it. */
export type InvitationPreview = { kind: 'user'; profile: PublicProfile } | GroupPreview;

const invitationChangeSchema = z.discriminatedUnion('action', [
  z.object({ action: z.enum(['read', 'create', 'reset', 'disable']) }),
  z.object({ action: z.literal('setApproval'), requiresApproval: z.boolean() }),
  z.object({ action: z.enum(['approve', 'decline']), userId: uuidSchema }),
]);
export type InvitationChange = z.infer<typeof invitationChangeSchema>;

/** A `null` `conversationId` selects the caller's personal link. The response is `null` while there is no link. */
export const updateInvitationContract = defineCallable<InvitationLink | null>()(
  'updateInvitation',
  z.object({ conversationId: uuidSchema.nullable(), change: invitationChangeSchema }),
);

const invitationActionSchema = z.enum(['view', 'join', 'withdraw']);
export type InvitationAction = z.infer<typeof invitationActionSchema>;

/** The response has the status after `action`. */
export const openInvitationContract = defineCallable<InvitationPreview>()(
  'openInvitation',
  z.object({ token: z.string().max(128), action: invitationActionSchema }),
);
