// Android silences the microphone and pauses JavaScript timers in the background unless a foreground service runs.
import BackgroundService from 'react-native-background-actions';
import type { StartForegroundService } from '../../domain/call/call';

/** Android ends an app that stops a service while it is starting, so a call that is refused at once starts none. */
const START_DELAY_MS = 500;

export const startForegroundService: StartForegroundService = (title, description) => {
  const logFailure = (error: unknown): void => console.warn('BackgroundService failed', error);
  let startRequest: Promise<void> | undefined;
  const timer = setTimeout(() => {
    // The service stops when its task settles, so the task never does.
    startRequest = BackgroundService.start(() => new Promise(() => undefined), {
      taskName: 'call',
      taskTitle: title,
      taskDesc: description,
      taskIcon: { name: 'ic_launcher_foreground', type: 'mipmap' },
      foregroundServiceType: ['microphone'],
    }).catch(logFailure);
  }, START_DELAY_MS);
  return () => {
    clearTimeout(timer);
    startRequest?.then(() => BackgroundService.stop()).catch(logFailure);
  };
};
