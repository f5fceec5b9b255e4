// The contract of Android's foreground service, which calls and "Stay connected" share.

export interface ForegroundServiceRequest {
  /** `title` and `description` are the text of the service's notification. */
  title: string;
  description: string;
  usesMicrophone: boolean;
}

/** Keeps the app running in the background until it is called with `null`. */
export type SetForegroundService = (request: ForegroundServiceRequest | null) => void;
