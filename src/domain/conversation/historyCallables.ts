// Contracts of the functions that serve a user's ended membership periods.
import { z } from 'zod/v3';
import type { PublicProfile } from '../account/user';
import { defineCallable } from '../common/callableContract';
import { documentIdSchema, uuidSchema } from '../common/inputSchemas';
import { MAX_PAGE_LIMIT } from '../message/messageQueries';

const orderKeySchema = z.object({
  serverAt: z.number().int().nonnegative(),
  clientSequence: z.number().finite(),
  id: z.string().regex(/^[\w!~-]{0,129}$/),
});

const pageRequestSchema = z.object({
  range: z.object({ start: orderKeySchema, end: orderKeySchema }),
  direction: z.enum(['older', 'newer']),
  limit: z.number().int().min(1).max(MAX_PAGE_LIMIT),
});

const selectionSchema = z.union([pageRequestSchema, z.object({ messageId: documentIdSchema })]);
export type MessageSelection = z.infer<typeof selectionSchema>;

export interface FormerMessages {
  documents: object[];
  /** Of the users that `documents` name. */
  profiles: Record<string, PublicProfile>;
}

export const readFormerMessagesContract = defineCallable<FormerMessages>()(
  'readFormerMessages',
  z.object({ conversationId: uuidSchema, selection: selectionSchema }),
);

export const restoreMembershipPeriodsContract = defineCallable()(
  'restoreMembershipPeriods',
  z.object({ conversationId: uuidSchema }),
);
