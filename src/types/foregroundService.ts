// The contract of Android's foreground service, which calls and "Stay connected" share.

export interface ForegroundServiceRequest {
  /** `title` and `description` are the text of the service's notification. */
  title: string;
  description: string;
  usesMicrophone: boolean;
}

/** Keeps the app running in the background until the returned function is called. */
export type RetainForegroundService = (request: ForegroundServiceRequest) => () => void;
