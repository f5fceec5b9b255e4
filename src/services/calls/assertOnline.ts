// The refusal of a call request while offline.
import { AppError } from '../../domain/common/errors';
import type { AccountCore } from '../account/accountCore';

export function assertOnline({ connection }: AccountCore): void {
  if (!connection.isOnline()) throw new AppError('calls.errors.offline', 'The connection status is offline');
}
