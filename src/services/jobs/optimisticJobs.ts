// Jobs whose change is shown at once, laid over the server's copy until that copy has it.
import { getChangedRecords } from '../../stores/recordStore';
import { createBatchedTask } from '../../utils/scheduling';
import { isQueued, type Job, type JobHandler, type JobRequest, type JobStore } from './job';
import type { JobQueue } from './jobQueue';

/** How long an acknowledged job still overrides the server's copy. It covers a function's cold start. */
const PROPAGATION_TIMEOUT_MS = 15_000;

export interface OptimisticJobs<Payload> extends JobStore<Payload> {
  /** Starts removing settled jobs. */
  startExpiry(): void;
  /** Stays pending while offline. Resolves to false if the server refuses the job. */
  submitJob(request: JobRequest<Payload>): Promise<boolean>;
}

interface OptimisticJobOptions<Payload> extends Pick<JobHandler<Payload>, 'kind' | 'isReady' | 'runJobs'> {
  /** A rejected job holds the user's text, so it stays until `removeJobs`. */
  keepsRejections?: boolean;
}

export function createOptimisticJobs<Payload>(
  { jobs: queue, signal }: { jobs: JobQueue; signal: AbortSignal },
  { keepsRejections, ...handler }: OptimisticJobOptions<Payload>,
): OptimisticJobs<Payload> {
  const jobs = queue.registerHandler<Payload>({ ...handler, retainsOutcome: true, getCategory: () => 'change' });

  function scheduleRemoval(job: Job<Payload>): void {
    if (isQueued(job) || (job.state === 'rejected' && keepsRejections)) return;
    const removeJob = (): void => void (jobs.getRecord(job.id) === job && jobs.removeJobs([job.id]));
    createBatchedTask(removeJob, job.state === 'rejected' ? 0 : PROPAGATION_TIMEOUT_MS, signal)();
  }

  return {
    ...jobs,
    startExpiry() {
      jobs.listRecords().forEach(scheduleRemoval);
      jobs.subscribe((state, previousState) => getChangedRecords(state, previousState).forEach(scheduleRemoval));
    },
    submitJob(request) {
      jobs.enqueueJob(request);
      return new Promise((resolve) => {
        const unsubscribe = jobs.subscribe(({ records }) => {
          const job = records.get(request.id);
          if (job && isQueued(job)) return;
          unsubscribe();
          resolve(job?.state !== 'rejected');
        });
      });
    },
  };
}
