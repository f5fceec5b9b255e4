// Android silences the microphone and pauses JavaScript timers in the background unless a foreground service runs.
import { AppState } from 'react-native';
import BackgroundService from 'react-native-background-actions';
import type { ForegroundServiceRequest, SetForegroundService } from '../../types/foregroundService';
import { createSerialQueue } from '../../utils/scheduling';
import { reportError } from './errorReporter';

/** A service that Android does not allow to start reports nothing. */
const START_TIMEOUT_MS = 10_000;

// A process has one service, so this state belongs to the module.
const runSerially = createSerialQueue();
let latestRequest: ForegroundServiceRequest | null = null;
let startedRequest: ForegroundServiceRequest | undefined;

/** Resolves once the task runs, which follows `startForeground`. Android ends an app that stops its service earlier. */
function startService({ title, description, usesMicrophone }: ForegroundServiceRequest): Promise<void> {
  let timer: ReturnType<typeof setTimeout>;
  return new Promise<void>((resolve, reject) => {
    timer = setTimeout(() => reject(new Error(`The task did not start in ${START_TIMEOUT_MS} ms`)), START_TIMEOUT_MS);
    // The service stops when its task settles, so the task never does.
    const runTask = (): Promise<void> => new Promise(() => resolve());
    BackgroundService.start(runTask, {
      taskName: 'connection',
      taskTitle: title,
      taskDesc: description,
      taskIcon: { name: 'notification_icon', type: 'drawable' },
      // Android limits `dataSync` to six hours a day.
      foregroundServiceType: [usesMicrophone ? 'microphone' : 'remoteMessaging'],
    }).catch(reject);
  }).finally(() => clearTimeout(timer));
}

async function reconcileService(): Promise<void> {
  const request = latestRequest;
  // Changing the type takes a restart, and Android refuses a start from the background.
  const shouldStart =
    request && AppState.currentState !== 'background' && request.usesMicrophone !== startedRequest?.usesMicrophone;
  if (startedRequest && (shouldStart || !request)) {
    startedRequest = undefined;
    await BackgroundService.stop();
  }
  if (shouldStart) {
    await startService(request);
    startedRequest = request;
  } else if (request && startedRequest) {
    await BackgroundService.updateNotification({ taskTitle: request.title, taskDesc: request.description });
  }
}

function scheduleReconcile(): void {
  runSerially(reconcileService).catch((error: unknown) => reportError('reconcileService', error));
}

AppState.addEventListener('change', (appState) => appState === 'active' && scheduleReconcile());

export const setForegroundService: SetForegroundService = (request) => {
  latestRequest = request;
  scheduleReconcile();
};
