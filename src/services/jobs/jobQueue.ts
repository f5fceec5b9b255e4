// The one durable queue of changes for the server, with one policy for order, coalescing, backoff and cancellation.
import { getRecordId } from '../../domain/sync/syncedCollections';
import type { ErrorReporter } from '../../types/adapters';
import type { RecordTable, TableOptions } from '../storage/recordTable';
import type { ConnectionState } from '../sync/connectionState';
import { isQueued, type Job, type JobCategory, type JobHandler, type JobState, type JobStore } from './job';
import { startAttempt, type Attempt, type AttemptOutcome } from './jobAttempt';

const MIN_BACKOFF_MS = 1_000;
const MAX_BACKOFF_MS = 30_000;
/** The backoffs before this failure add up to the send timeout. */
const TIMED_OUT_FAILURE_COUNT = 5;

export interface JobQueue {
  /** Must be called while the account client is being built. */
  registerHandler<Payload>(handler: JobHandler<Payload>): JobStore<Payload>;
  startRunning(): void;
  /** For a handler whose `isReady` has changed. */
  runReadyJobs(): void;
  /** The user's changes that exist only on this device. */
  countUnsyncedJobs(): Record<JobCategory, number>;
}

interface JobQueueOptions {
  createTable<T>(options: TableOptions<T>): RecordTable<T>;
  connection: ConnectionState;
  signal: AbortSignal;
  reportError: ErrorReporter;
}

/** A job's in-memory state, which is not persisted. */
interface JobProgress {
  unpersistedCount: number;
  failureCount: number;
  hasStarted: boolean;
  isPreparing?: boolean;
  /** Its payload was replaced during `attempt`. */
  isSuperseded?: boolean;
  isUnbatched?: boolean;
  attempt?: Attempt;
  /** Set while the job waits for its delay or its backoff. */
  delay?: { timer: ReturnType<typeof setTimeout>; durationMs: number };
}

interface KindEntry<Payload = unknown> {
  handler: JobHandler<Payload>;
  table: RecordTable<Job<Payload>>;
  progressById: Map<string, JobProgress>;
}

export function createJobQueue({ createTable, connection, signal, reportError }: JobQueueOptions): JobQueue {
  const entries: KindEntry[] = [];
  const runningKeys = new Set<string>();
  const listJobs = (): { entry: KindEntry; job: Job<unknown> }[] =>
    entries.flatMap((entry) => entry.table.listRecords().map((job) => ({ entry, job })));
  const listProgress = (): JobProgress[] => entries.flatMap(({ progressById }) => [...progressById.values()]);
  let lastSequence: number | undefined;
  let isStarted = false;

  function getProgress({ progressById, table }: KindEntry, id: string): JobProgress {
    const isFromEarlierRun = table.getRecord(id) !== undefined;
    const progress = progressById.get(id) ?? { unpersistedCount: 0, failureCount: 0, hasStarted: isFromEarlierRun };
    progressById.set(id, progress);
    return progress;
  }

  function endDelay(progress: JobProgress): void {
    clearTimeout(progress.delay?.timer);
    progress.delay = undefined;
  }

  function startDelay(progress: JobProgress, durationMs: number): void {
    endDelay(progress);
    if (durationMs === 0 || signal.aborted) return;
    const timer = setTimeout(() => {
      endDelay(progress);
      runReadyJobs();
    }, durationMs);
    progress.delay = { timer, durationMs };
  }

  function setJobState({ table }: KindEntry, ids: string[], state: JobState): void {
    const jobs = ids.flatMap((id) => table.getRecord(id) ?? []).filter((job) => job.state !== state);
    void table.putRecords(jobs.map((job) => ({ ...job, state })));
  }

  function removeJobs({ table, progressById }: KindEntry, ids: string[]): void {
    const removedProgress = ids.flatMap((id) => progressById.get(id) ?? []);
    ids.forEach((id) => progressById.delete(id));
    for (const progress of removedProgress) {
      endDelay(progress);
      // The other jobs of a batch still need its outcome.
      if (!listProgress().some(({ attempt }) => attempt === progress.attempt)) progress.attempt?.cancelAttempt();
    }
    void table.removeRecords(ids);
  }

  function applyOutcome(entry: KindEntry, ids: string[], outcome: AttemptOutcome, isBatch: boolean): void {
    if (outcome.type === 'cancelled') return;
    if (outcome.type === 'rejected' && isBatch) return ids.forEach((id) => (getProgress(entry, id).isUnbatched = true));
    if ('error' in outcome && connection.isOnline()) reportError(`Running job ${entry.handler.kind}`, outcome.error);
    if (outcome.type === 'acknowledged' || outcome.type === 'rejected') {
      ids.forEach((id) => (getProgress(entry, id).failureCount = 0));
      const settledIds = ids.filter((id) => !getProgress(entry, id).isSuperseded);
      return entry.handler.retainsOutcome
        ? setJobState(entry, settledIds, outcome.type)
        : removeJobs(entry, settledIds);
    }
    if (ids.length === 0 || !connection.isOnline()) return;
    const progress = getProgress(entry, ids[0]!);
    startDelay(progress, Math.min(MIN_BACKOFF_MS * 2 ** progress.failureCount++, MAX_BACKOFF_MS));
    if (outcome.type === 'failed' && progress.failureCount < TIMED_OUT_FAILURE_COUNT) return;
    // The subsequent jobs have had no acknowledgement either.
    setJobState(entry, listBlockedIds(entry, ids[0]!), 'timedOut');
  }

  /** The queued jobs of the kind that share the ordering key of `id`. */
  function listBlockedIds({ table }: KindEntry, id: string): string[] {
    const orderingKey = table.getRecord(id)?.orderingKey;
    return table
      .listRecords()
      .filter((job) => job.orderingKey === orderingKey && isQueued(job))
      .map(getRecordId);
  }

  async function runBatch(entry: KindEntry, jobs: Job<unknown>[]): Promise<void> {
    const { orderingKey } = jobs[0]!;
    const progressList = jobs.map(({ id }) => getProgress(entry, id));
    const updateProgress = (fields: Partial<JobProgress>): void =>
      progressList.forEach((progress) => Object.assign(progress, fields));
    runningKeys.add(orderingKey);
    updateProgress({ isPreparing: true, isSuperseded: false });
    const payloads = jobs.map(({ payload }) => payload) as [unknown];
    const attempt = startAttempt(connection, entry.handler, payloads, () =>
      updateProgress({ isPreparing: false, hasStarted: true }),
    );
    updateProgress({ attempt });
    const outcome = await attempt.outcome;
    const remainingIds = jobs.map(getRecordId).filter((id) => entry.progressById.get(id)?.attempt === attempt);
    updateProgress({ isPreparing: false, attempt: undefined });
    if (signal.aborted) return;
    applyOutcome(entry, remainingIds, outcome, jobs.length > 1);
    runningKeys.delete(orderingKey);
    runReadyJobs();
  }

  function isReady(entry: KindEntry, job: Job<unknown>): boolean {
    const { unpersistedCount, delay } = getProgress(entry, job.id);
    return unpersistedCount === 0 && !delay && (entry.handler.isReady?.(job.payload) ?? true);
  }

  function runReadyJobs(): void {
    if (!isStarted || signal.aborted || !connection.isOnline()) return;
    const queuedJobs = listJobs()
      .filter(({ job }) => isQueued(job))
      .sort((left, right) => left.job.sequence - right.job.sequence);
    const visitedKeys = new Set<string>();
    for (const { entry, job } of queuedJobs) {
      if (visitedKeys.has(job.orderingKey) || runningKeys.has(job.orderingKey)) continue;
      visitedKeys.add(job.orderingKey);
      if (!isReady(entry, job)) continue;
      const batch = [job];
      for (const next of entry.handler.getBatchSize && !getProgress(entry, job.id).isUnbatched ? queuedJobs : []) {
        if (next.job === job || next.job.orderingKey !== job.orderingKey) continue;
        if (next.entry !== entry || !isReady(entry, next.job)) break;
        batch.push(next.job);
      }
      void runBatch(entry, batch.slice(0, entry.handler.getBatchSize?.(batch.map(({ payload }) => payload))));
    }
  }

  function getNextSequence(): number {
    lastSequence ??= listJobs().reduce((max, { job }) => Math.max(max, job.sequence), 0);
    return ++lastSequence;
  }

  function registerHandler<Payload>(handler: JobHandler<Payload>): JobStore<Payload> {
    const table = createTable<Job<Payload>>({ name: `jobs/${handler.kind}`, getKey: getRecordId });
    const entry: KindEntry<Payload> = { handler, table, progressById: new Map() };
    entries.push(entry);
    return {
      ...table,
      enqueueJob({ delayMs = 0, ...request }) {
        const progress = getProgress(entry, request.id);
        const previousJob = table.getRecord(request.id);
        const queuedJob = previousJob && isQueued(previousJob) ? previousJob : undefined;
        const isWaiting = queuedJob && (!progress.attempt || progress.isSuperseded);
        if (!isWaiting || delayMs < (progress.delay?.durationMs ?? 0)) startDelay(progress, delayMs);
        progress.isSuperseded = true;
        progress.unpersistedCount++;
        const sequence = queuedJob?.sequence ?? getNextSequence();
        // If the local store rejects the row, the server is the only durable copy available, so the job still runs.
        void table.putRecords([{ ...request, sequence, state: 'queued' }]).then(() => {
          progress.unpersistedCount--;
          scheduleRun();
        });
      },
      async updatePayload(id, payload) {
        const job = table.getRecord(id);
        return job !== undefined && table.putRecords([{ ...job, payload }]);
      },
      removeJobs(ids) {
        const existingIds = ids.filter(table.getRecord);
        removeJobs(entry, existingIds);
        if (existingIds.length > 0) scheduleRun();
      },
      endDelay(id) {
        endDelay(getProgress(entry, id));
        scheduleRun();
      },
      retryJob(id) {
        const ids = listBlockedIds(entry, id);
        ids.forEach((blockedId) => endDelay(getProgress(entry, blockedId)));
        setJobState(entry, ids, 'queued');
        void connection.recoverConnection();
        runReadyJobs();
      },
      isPreparing: (id) => entry.progressById.get(id)?.isPreparing ?? false,
      hasStarted: (id) => entry.progressById.get(id)?.hasStarted ?? true,
    };
  }

  let isRunScheduled = false;
  /** Jobs that are persisted together then start together, as one batch. */
  function scheduleRun(): void {
    if (isRunScheduled) return;
    isRunScheduled = true;
    queueMicrotask(() => {
      isRunScheduled = false;
      runReadyJobs();
    });
  }

  connection.subscribeToOnline((isOnline) => {
    for (const progress of listProgress()) if (isOnline && progress.failureCount > 0) endDelay(progress);
    runReadyJobs();
  });
  signal.addEventListener('abort', () => {
    for (const progress of listProgress()) {
      endDelay(progress);
      progress.attempt?.cancelAttempt();
    }
  });

  return {
    registerHandler,
    runReadyJobs,
    startRunning() {
      isStarted = true;
      runReadyJobs();
    },
    countUnsyncedJobs() {
      const counts = { message: 0, note: 0, change: 0 };
      for (const { entry, job } of listJobs()) {
        const category = job.state === 'acknowledged' ? undefined : entry.handler.getCategory?.(job.payload);
        if (category) counts[category]++;
      }
      return counts;
    },
  };
}
