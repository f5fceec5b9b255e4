// `npm run test:firefox -- PATH`: uses the app in the Firefox executable at that path.
import { runLauncher } from '../dev/launcher/lifecycle';
import { exportPreview } from '../dev/launcher/previewExport';
import { serveExportedApp, startServices } from '../dev/launcher/services';

process.env.PORT_OFFSET ??= '1000';

runLauncher(async () => {
  const executablePath = process.argv[2];
  if (!executablePath) throw new Error('Usage: npm run test:firefox -- PATH');
  const [addresses] = await Promise.all([startServices({ shouldKeepData: false }), exportPreview()]);
  await serveExportedApp(addresses);
  // Imported here because the Admin SDK reads the emulator addresses when it loads.
  await (await import('./firefox/firefoxSession')).testFirefoxSession(executablePath);
  return 0;
});
