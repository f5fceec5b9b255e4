// Decodes call documents, those of format 1 included.
import { z } from 'zod/v3';
import type { DocumentSchema } from '../sync/documentSchemas';
import {
  createParticipant,
  isCallLive,
  LIVE_CALL_STATES,
  PARTICIPANT_STATUSES,
  TERMINAL_CALL_STATES,
  toCallRecord,
  type CallFields,
  type CallRecord,
  type Participant,
} from './call';
import { LEASE_DURATION_MS } from './callLimits';

const baseSchema = z.object({
  id: z.string(),
  conversationId: z.string(),
  callerId: z.string(),
  state: z.enum([...LIVE_CALL_STATES, ...TERMINAL_CALL_STATES]),
  declineReason: z.literal('busy').nullable(),
  startedAt: z.number(),
  connectedAt: z.number().nullable(),
  endedAt: z.number().nullable(),
  durationSec: z.number(),
  revision: z.number(),
});

const endpointSchema = z.object({
  id: z.string(),
  deviceId: z.string(),
  revision: z.number(),
  joinedAt: z.number(),
  startsMuted: z.boolean().optional(),
});

const currentSchema = baseSchema.extend({
  kind: z.enum(['direct', 'group']),
  calleeId: z.string().nullable(),
  participants: z.record(
    z.object({
      status: z.enum(PARTICIPANT_STATUSES),
      endpoint: endpointSchema.nullable(),
      nextEndpoint: endpointSchema.nullable(),
      isMuted: z.boolean(),
      confirmedAt: z.number(),
    }),
  ),
});

const format1Schema = baseSchema.extend({
  calleeId: z.string(),
  callerDeviceId: z.string(),
  calleeDeviceId: z.string().nullable(),
  callerLeaseExpiresAt: z.number(),
  calleeLeaseExpiresAt: z.number(),
});

function upgradeFormat1(document: z.infer<typeof format1Schema>): CallFields {
  const { callerDeviceId, calleeDeviceId, callerLeaseExpiresAt, calleeLeaseExpiresAt, ...call } = document;
  const unansweredStatus = call.state === 'declined' && !call.declineReason ? 'declined' : 'missed';

  function buildParticipant(deviceId: string | null, leaseExpiresAt: number, revision: number): Participant {
    const confirmedAt = leaseExpiresAt - LEASE_DURATION_MS;
    if (!isCallLive(call)) return createParticipant(deviceId ? 'left' : unansweredStatus, confirmedAt);
    if (!deviceId) return createParticipant('invited', confirmedAt);
    return createParticipant('joined', confirmedAt, { id: deviceId, deviceId, revision, joinedAt: call.startedAt });
  }

  const participants = {
    [call.callerId]: buildParticipant(callerDeviceId, callerLeaseExpiresAt, 0),
    [call.calleeId]: buildParticipant(calleeDeviceId, calleeLeaseExpiresAt, 1),
  };
  return { ...call, kind: 'direct', participants };
}

export const callSchema: DocumentSchema<CallRecord> = z
  .union([currentSchema, format1Schema.transform(upgradeFormat1)])
  .transform(toCallRecord);
