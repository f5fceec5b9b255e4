// Contract of the one function that changes call state.
import { z } from 'zod/v3';
import type { IceServer } from '../../types/calls';
import { defineCallable } from '../common/callableContract';
import { uuidSchema } from '../common/inputSchemas';
import type { CallRecord } from './call';
import { MAX_CALL_SIZE } from './callLimits';

/** A device's estimate of the server time, which the state machine clamps. */
const timeSchema = z.number().finite();
const callReferenceSchema = z.object({ callId: uuidSchema });
const endpointReferenceSchema = callReferenceSchema.extend({ endpointId: uuidSchema });
const audioReportSchema = endpointReferenceSchema.extend({ connectedAt: timeSchema.nullable() });

export const departureSchema = z.object({ action: z.enum(['hangUp', 'fail']), leftAt: timeSchema });

const callRequestSchema = z.discriminatedUnion('action', [
  endpointReferenceSchema.extend({ action: z.literal('start'), calleeId: uuidSchema }),
  endpointReferenceSchema.extend({
    action: z.literal('startInGroup'),
    conversationId: uuidSchema,
    calleeIds: z
      .array(uuidSchema)
      .min(1)
      .max(MAX_CALL_SIZE - 1),
  }),
  callReferenceSchema.extend({ action: z.enum(['ring', 'decline', 'expire']) }),
  endpointReferenceSchema.extend({ action: z.enum(['join', 'transfer']) }),
  endpointReferenceSchema.extend({ action: z.literal('confirmTransfer'), isMuted: z.boolean() }),
  endpointReferenceSchema.extend({ action: z.literal('completeTransfer') }),
  audioReportSchema.extend({ action: z.literal('renew'), isMuted: z.boolean() }),
  audioReportSchema.merge(departureSchema),
]);

export type CallRequest = z.infer<typeof callRequestSchema>;
export type StartRequest = Extract<CallRequest, { action: 'start' | 'startInGroup' }>;
/** A request about a call that exists. */
export type ActionRequest = Exclude<CallRequest, StartRequest>;
/** A request that adds the sending device to a call. */
export type EntryRequest = StartRequest | Extract<CallRequest, { action: 'join' | 'transfer' }>;

export function isStartRequest(request: CallRequest): request is StartRequest {
  return request.action === 'start' || request.action === 'startInGroup';
}

/** `call.id` differs from `callId` when a start joined a call that was already running in the conversation. */
export const transitionCallContract = defineCallable<{ call: CallRecord; iceServers: IceServer[] }>()(
  'transitionCall',
  callRequestSchema,
);
