// Property tests use a fixed seed unless TEST_SEED is set.
import fc from 'fast-check';

fc.configureGlobal({ seed: Number(process.env.TEST_SEED ?? 20_270_107) });
