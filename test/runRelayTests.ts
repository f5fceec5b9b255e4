// `npm run test:relay -- PORT`: makes a call through the coturn server on that UDP port of 127.0.0.1.
import { runLauncher } from '../dev/launcher/lifecycle';
import { exportPreview } from '../dev/launcher/previewExport';
import { serveExportedApp, startServices } from '../dev/launcher/services';
import { readServiceAddresses } from '../dev/launcher/settings';
import { runProcess } from '../scripts/processes';

process.env.PORT_OFFSET ??= '1000';

runLauncher(async () => {
  const turnPort = process.argv[2];
  if (!/^\d+$/.test(turnPort)) throw new Error('Usage: npm run test:relay -- PORT');
  // The apps reach coturn through the test's proxy, which has the UDP port with the number of the app's TCP port.
  process.env.TEST_ICE_SERVER_URLS = `turn:127.0.0.1:${readServiceAddresses().ports.app}`;
  const [addresses] = await Promise.all([startServices({ shouldKeepData: false }), exportPreview()]);
  await serveExportedApp(addresses);
  await runProcess('playwright', ['test', '--config', 'test/relay'], { env: { TEST_TURN_PORT: turnPort } });
  return 0;
});
