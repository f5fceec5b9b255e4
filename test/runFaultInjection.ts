// `npm run test:fault-injection`: the long run of the fault injection test.
import { runLauncher } from '../dev/launcher/lifecycle';
import { startServices } from '../dev/launcher/services';
import { runProcess } from '../scripts/processes';

process.env.PORT_OFFSET ??= '1000';
process.env.FAULT_OPERATION_COUNT ??= '10000';

runLauncher(async () => {
  await startServices({ shouldKeepData: false });
  await runProcess('jest', ['--verbose', '--forceExit', '--testPathPattern', 'faultInjection']);
  return 0;
});
