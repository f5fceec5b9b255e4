// Call functions.
import { defineSecret, defineString } from 'firebase-functions/params';
import { onSchedule } from 'firebase-functions/scheduler';
import { isStartRequest, transitionCallContract } from '../../../src/domain/call/callCallables';
import { createSessionCallable } from '../common/callable';
import { consumeAccountLimit } from '../common/rateLimit';
import { applyCallRequest, releaseExpiredLeases } from './callTransitions';
import { buildIceServers } from './iceServers';

const iceServerUrls = defineString('ICE_SERVER_URLS', {
  default: '',
  description: 'Comma-separated stun:, turn: and turns: URLs',
});
const turnSecret = defineSecret('TURN_SECRET');

export const transitionCall = createSessionCallable(
  transitionCallContract,
  async (request, actor) => {
    // Built first, so that an invalid ICE_SERVER_URLS starts no call.
    const iceServers = buildIceServers(iceServerUrls.value(), turnSecret.value(), actor.userId, Date.now());
    if (isStartRequest(request)) await consumeAccountLimit('startCall', actor.userId);
    const call = await applyCallRequest(request, actor);
    return { call, iceServers: call.deviceIds.includes(actor.deviceId) ? iceServers : [] };
  },
  { secrets: [turnSecret] },
);

export const closeExpiredCalls = onSchedule('every 1 minutes', releaseExpiredLeases);
