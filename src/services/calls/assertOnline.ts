// The refusal of a call request while offline.
import type { CoreAdapters } from '../../types/adapters';
import { AppError } from '../../types/errors';

export function assertOnline({ deviceStatus }: CoreAdapters): void {
  if (!deviceStatus.getState().isOnline)
    throw new AppError('calls.errors.offline', 'Calls require isOnline to be true');
}
