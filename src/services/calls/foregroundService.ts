// iOS and browsers keep a call running in the background without a service.
import type { StartForegroundService } from '../../types/call';

export const startForegroundService: StartForegroundService = () => () => undefined;
