// Call functions.
import { defineSecret, defineString } from 'firebase-functions/params';
import { onSchedule } from 'firebase-functions/scheduler';
import { transitionCallContract } from '../../../src/domain/call/callCallables';
import { isCallLive } from '../../../src/domain/call/callStateMachine';
import { createSessionCallable } from '../common/callable';
import { applyCallRequest, expireOverdueCalls } from './callTransitions';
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
    const call = await applyCallRequest(request, actor);
    return { call, iceServers: isCallLive(call) ? iceServers : [] };
  },
  { secrets: [turnSecret] },
);

export const closeOverdueCalls = onSchedule('every 1 minutes', expireOverdueCalls);
