// Contracts of the message functions.
import { z } from 'zod/v3';
import { defineCallable } from '../common/callableContract';
import { documentIdSchema } from '../common/inputSchemas';

export const recallMessageContract = defineCallable()(
  'recallMessage',
  z.object({ conversationId: documentIdSchema, messageId: documentIdSchema }),
);

export const pinMessageContract = defineCallable()(
  'pinMessage',
  z.object({ conversationId: documentIdSchema, messageId: documentIdSchema, isPinned: z.boolean() }),
);
