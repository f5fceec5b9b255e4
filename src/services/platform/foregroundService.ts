// iOS and browsers have no foreground service, and keep a call running in the background without one.
import type { SetForegroundService } from '../../types/foregroundService';

export const setForegroundService: SetForegroundService = () => undefined;
