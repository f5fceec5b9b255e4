// `npm test`: starts the services with temporary data, then runs Jest and Playwright.
import { runLauncher } from '../dev/launcher/lifecycle';
import { findChromium } from '../dev/launcher/prerequisites';
import { exportPreview } from '../dev/launcher/previewExport';
import { serveExportedApp, startServices } from '../dev/launcher/services';
import { runProcess } from '../scripts/processes';
import { checkIndexCoverage } from './support/indexCoverage';

// Differs from the default of `npm run dev`, so that both can run at once.
process.env.PORT_OFFSET ??= '1000';
// In a run this short, the JVM's optimizing compiler costs the Firestore emulator more CPU time than it saves.
process.env.JAVA_TOOL_OPTIONS ??= '-XX:TieredStopAtLevel=1 -XX:+UseSerialGC';

/** The emulator can fail a commit while a gRPC stream closes, so test files run one at a time. */
function runJestProjects(...projects: string[]) {
  return runProcess('jest', ['--runInBand', '--forceExit', '--selectProjects', ...projects]);
}

runLauncher(async () => {
  findChromium();
  const addresses = await startServices({ shouldKeepData: false });
  const jestRuns = [runJestProjects('emulator', 'unit'), exportPreview().then(() => runJestProjects('ios', 'android'))];
  await Promise.allSettled(jestRuns);
  await Promise.all(jestRuns);
  await serveExportedApp(addresses);
  await runProcess('playwright', ['test']);
  await checkIndexCoverage(addresses);
  return 0;
});
