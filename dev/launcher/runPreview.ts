// `npm run preview`: an optimized export on the emulators, with temporary data.
import { runLauncher } from './lifecycle';
import { exportPreview } from './previewExport';
import { seedAndPrintLogins, serveExportedApp, startServices } from './services';

runLauncher(async () => {
  const addresses = await startServices({ shouldKeepData: false });
  await exportPreview();
  await serveExportedApp(addresses);
  await seedAndPrintLogins(addresses);
});
