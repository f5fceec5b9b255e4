// A job is a change that must reach the server. Each kind has a handler, which keeps its own idempotency rules.
import type { RecordView } from '../../stores/recordStore';

/** `timedOut` is still queued. Only a kind that retains its outcomes has `rejected` and `acknowledged` jobs. */
export type JobState = 'queued' | 'timedOut' | 'rejected' | 'acknowledged';

export interface Job<Payload> {
  /** Unique within its kind. */
  id: string;
  /** Jobs with one key run one at a time, in the order of `sequence`, whatever their kind. */
  orderingKey: string;
  sequence: number;
  state: JobState;
  payload: Payload;
}

/** How the Sign out dialog counts a job. */
export type JobCategory = 'message' | 'note' | 'change';

export interface JobHandler<Payload> {
  kind: string;
  /** Without a category, the job is not the user's work and is not counted. */
  getCategory?(payload: Payload): JobCategory | undefined;
  /** Settled jobs stay until `removeJobs`. */
  retainsOutcome?: boolean;
  /** A job that is not ready blocks its ordering key. Enqueueing it again repeats the check. */
  isReady?(payload: Payload): boolean;
  /** How many of these consecutive jobs one run takes. The jobs of a rejected batch run again one by one. */
  getBatchSize?(payloads: Payload[]): number;
  /** Precedes `runJobs` for the first job, outside the timeout: an upload, for example. */
  prepareJob?(payload: Payload, signal: AbortSignal): Promise<void>;
  /** Throws `JobRejection` for a final refusal. After any other error, and after `signal` aborts, the jobs run again. */
  runJobs(payloads: [Payload, ...Payload[]], signal: AbortSignal): Promise<void>;
}

export interface JobRequest<Payload> extends Pick<Job<Payload>, 'id' | 'orderingKey' | 'payload'> {
  /** Lets later requests with the same `id` join this one. The earliest deadline applies; a restart ends it. */
  delayMs?: number;
}

/** The jobs of one kind. */
export interface JobStore<Payload> extends RecordView<Job<Payload>> {
  /** Persists the job, then runs it. It replaces the payload of a queued job with its `id`, in that job's position. */
  enqueueJob(request: JobRequest<Payload>): void;
  /** For a handler's own progress: it does not cause another run. */
  updatePayload(id: string, payload: Payload): Promise<boolean>;
  /** Also aborts their run. */
  removeJobs(ids: string[]): void;
  /** Ends the job's `delayMs`. */
  endDelay(id: string): void;
  /** Runs a timed-out job at once, on new streams. */
  retryJob(id: string): void;
  isPreparing(id: string): boolean;
  /** Whether `runJobs` may have received the job, here or before a restart. */
  hasStarted(id: string): boolean;
}

export class JobRejection extends Error {}

export function isQueued({ state }: Job<unknown>): boolean {
  return state === 'queued' || state === 'timedOut';
}
