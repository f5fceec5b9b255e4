// The call state machine on a backend in memory, without the function's authorization.
import { randomUUID } from 'node:crypto';
import { resolveCallRequest } from '../../src/domain/call/callAdmission';

/** Serves `session`. The returned function applies any actor's request, with one endpoint for each device. */
export function addCallServer(backend, session) {
  const endpointIds = {};
  function applyRequest(request, actor) {
    const calls = [...backend.documents].flatMap(([path, call]) => (/^calls\/[^/]+$/.test(path) ? call : []));
    const defaults = { endpointId: (endpointIds[actor.deviceId] ??= randomUUID()), connectedAt: null, isMuted: false };
    const { call, changes } = resolveCallRequest({ ...defaults, ...request }, actor, calls, Date.now());
    changes.forEach(({ after }) => backend.setDocument(`calls/${after.id}`, after));
    return call;
  }
  backend.callables.transitionCall = jest.fn((request) => ({ call: applyRequest(request, session), iceServers: [] }));
  return applyRequest;
}
