// Runs a launcher script and stops everything that it started, on completion, failure or Ctrl-C.
import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';

const shutdownTasks: (() => Promise<unknown>)[] = [];
let isShuttingDown = false;

async function shutDown(exitCode: number): Promise<void> {
  if (isShuttingDown) return;
  isShuttingDown = true;
  for (const task of shutdownTasks.reverse()) await task().catch(console.error);
  process.exit(exitCode);
}

/** Tasks run in reverse order of registration. */
export function addShutdownTask(task: () => Promise<unknown>): void {
  shutdownTasks.push(task);
}

/** Interrupts `child` at shutdown, and shuts down if it exits first. */
export function superviseProcess(name: string, child: ChildProcess): void {
  const exitPromise = once(child, 'exit');
  addShutdownTask(() => {
    child.kill('SIGINT');
    return exitPromise;
  });
  void exitPromise.then(([exitCode]) => {
    if (!isShuttingDown && exitCode) console.error(`${name} exited with code ${exitCode}`);
    return shutDown(exitCode ?? 1);
  });
}

/** If `main` resolves to an exit code, the launcher ends with it; otherwise it runs until interrupted. */
export function runLauncher(main: () => Promise<number | void>): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => shutDown(130));
  const reportFailure = (error: Error): Promise<void> => {
    // Writing to a closed stderr raises another uncaught exception.
    if (!isShuttingDown) console.error(`\n${process.env.DEBUG ? error.stack : error.message}`);
    return shutDown(1);
  };
  process.on('uncaughtException', reportFailure);
  main().then((exitCode) => (exitCode === undefined ? undefined : shutDown(exitCode)), reportFailure);
}
