// iOS and browsers keep a call running in the background without a service.
import type { StartForegroundService } from '../../domain/call/call';

export const startForegroundService: StartForegroundService = () => () => undefined;
