// The contract of the group function.
import { z } from 'zod/v3';
import { defineCallable } from '../common/callableContract';
import { groupTitleSchema, uuidSchema } from '../common/inputSchemas';

const userIdsSchema = z.array(uuidSchema).max(1_000);

const groupChangeSchema = z.discriminatedUnion('action', [
  z.object({ action: z.literal('create'), title: groupTitleSchema, userIds: userIdsSchema }),
  z.object({ action: z.literal('rename'), title: groupTitleSchema }),
  z.object({ action: z.literal('add'), userIds: userIdsSchema }),
  z.object({ action: z.literal('remove'), userId: uuidSchema }),
  z.object({ action: z.literal('leave') }),
]);
export type GroupChange = z.infer<typeof groupChangeSchema>;

/** The client chooses `conversationId` for `create`, so a repeated request yields one group. */
export const updateGroupContract = defineCallable()(
  'updateGroup',
  z.object({ conversationId: uuidSchema, change: groupChangeSchema }),
);
