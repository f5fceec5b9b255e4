import { GrpcStatus } from 'firebase-admin/firestore';
import { retryOnConflict } from '../writeConflicts';

test('backs off between conflicts, then rejects, and repeats no other error', async () => {
  jest.useFakeTimers({ now: 0 });
  jest.spyOn(Math, 'random').mockReturnValue(1);
  async function listAttemptTimes(code) {
    const startTime = Date.now();
    const attemptTimes = [];
    const result = retryOnConflict(async () => {
      attemptTimes.push(Date.now() - startTime);
      throw { code };
    });
    await Promise.all([expect(result).rejects.toEqual({ code }), jest.runAllTimersAsync()]);
    return attemptTimes;
  }
  const results = [
    await listAttemptTimes(GrpcStatus.FAILED_PRECONDITION),
    await listAttemptTimes(GrpcStatus.PERMISSION_DENIED),
  ];
  jest.restoreAllMocks();
  expect(results).toEqual([[0, 50, 150, 350, 750, 1_550, 3_150, 5_150, 7_150], [0]]);
});
