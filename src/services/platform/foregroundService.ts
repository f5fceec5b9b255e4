// iOS and browsers have no foreground service, and keep a call running in the background without one.
import type { RetainForegroundService } from '../../types/foregroundService';

export const retainForegroundService: RetainForegroundService = () => () => undefined;
