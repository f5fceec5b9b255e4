// What the parts of a call session share.
import type { SessionEvent } from '../../domain/call/sessionMachine';
import type { SessionState } from '../../domain/call/sessionState';
import type { StateRunner } from '../../utils/stateRunner';
import type { AccountCore } from '../account/accountCore';

export interface SessionContext extends StateRunner<SessionState, SessionEvent> {
  core: AccountCore;
}
