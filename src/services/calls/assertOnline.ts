// The refusal of a call request while offline.
import { AppError } from '../../domain/common/errors';
import type { CoreAdapters } from '../../types/adapters';

export function assertOnline({ deviceStatus }: CoreAdapters): void {
  if (!deviceStatus.getState().isOnline)
    throw new AppError('calls.errors.offline', 'Calls require isOnline to be true');
}
