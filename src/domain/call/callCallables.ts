// Contract of the one function that changes call state.
import { z } from 'zod/v3';
import { defineCallable } from '../common/callableContract';
import { uuidSchema } from '../common/inputSchemas';
import type { CallRecord, IceServer } from './call';

const callActionSchema = z.enum(['ring', 'accept', 'renew', 'hangUp', 'fail', 'expire']);
export type CallAction = z.infer<typeof callActionSchema>;

const callRequestSchema = z.discriminatedUnion('action', [
  z.object({ action: z.literal('start'), callId: uuidSchema, calleeId: uuidSchema }),
  z.object({ action: callActionSchema, callId: uuidSchema }),
]);
export type CallRequest = z.infer<typeof callRequestSchema>;

/** `call.id` differs from `callId` when `start` accepted a call that the callee had just started. */
export const transitionCallContract = defineCallable<{ call: CallRecord; iceServers: IceServer[] }>()(
  'transitionCall',
  callRequestSchema,
);
