// Settings of every Jest project.
import { setMaxListeners } from 'node:events';
import fc from 'fast-check';

fc.configureGlobal({ seed: Number(process.env.TEST_SEED ?? 20_270_107) });
// Each service listens to the account's AbortSignal, which Node would report as a leak.
setMaxListeners(0);
