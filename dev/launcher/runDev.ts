// `npm run dev`: Metro on the emulators, with data kept between runs.
import path from 'node:path';
import { buildGeneratedFiles } from '../../scripts/generatedFiles';
import { startProcess } from '../../scripts/processes';
import { runLauncher, superviseProcess } from './lifecycle';
import { copyPublicFiles, EMULATOR_BACKEND_PATH } from './previewExport';
import { seedAndPrintLogins, startServices } from './services';
import { DEV_DIRECTORY } from './settings';

runLauncher(async () => {
  const addresses = await startServices({ shouldKeepData: true });
  await copyPublicFiles();
  await buildGeneratedFiles(path.join(DEV_DIRECTORY, 'public'), EMULATOR_BACKEND_PATH, { includesUnusedIcons: true });
  await seedAndPrintLogins(addresses);
  const args = ['start', DEV_DIRECTORY, '--dev-client', '--port', String(addresses.ports.app)];
  const metro = process.env.DEV_HOST
    ? startProcess('expo', args, { env: { REACT_NATIVE_PACKAGER_HOSTNAME: addresses.host } })
    : startProcess('expo', [...args, '--localhost']);
  superviseProcess('Metro', metro);
});
