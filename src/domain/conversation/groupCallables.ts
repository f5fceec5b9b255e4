// The contract of the group function.
import { z } from 'zod/v3';
import { defineCallable } from '../common/callableContract';
import { createOptionalTextSchema, groupTitleSchema, uuidSchema } from '../common/inputSchemas';
import { objectKeySchema } from '../media/mediaCallables';
import { GROUP_DESCRIPTION_LIMIT } from './conversationLimits';

const userIdsSchema = z.array(uuidSchema).max(1_000);

export const groupDescriptionSchema = createOptionalTextSchema(GROUP_DESCRIPTION_LIMIT);

const groupChangeSchema = z.discriminatedUnion('action', [
  z.object({ action: z.literal('create'), title: groupTitleSchema, userIds: userIdsSchema }),
  z.object({ action: z.literal('rename'), title: groupTitleSchema }),
  z.object({ action: z.literal('add'), userIds: userIdsSchema }),
  z.object({ action: z.literal('remove'), userId: uuidSchema }),
  z.object({ action: z.literal('leave') }),
  z.object({ action: z.literal('transfer'), userId: uuidSchema }),
  z.object({ action: z.literal('setPhoto'), photoKey: objectKeySchema.nullable() }),
  z.object({ action: z.literal('setDescription'), description: groupDescriptionSchema }),
]);
export type GroupChange = z.infer<typeof groupChangeSchema>;

/** The client chooses `conversationId` for `create`, so a repeated request yields one group. */
export const updateGroupContract = defineCallable()(
  'updateGroup',
  z.object({ conversationId: uuidSchema, change: groupChangeSchema }),
);
