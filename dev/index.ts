// Development entry point: the same app on the emulators and the stand-ins.
import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { createApp } from '../App';
import { createLazyBackend } from '../src/services/backend/lazyBackend';
import { createMediaAdapters } from '../src/services/media/platform/mediaAdapters';
import { createPlatformAdapters } from '../src/services/platform/platformAdapters';
import { appServerUrl } from './appServerUrl';
import { BASE_PORTS, getPorts, type ServiceAddresses } from './ports';
import { createFakePushService } from './push/fakePushService';

const addresses: ServiceAddresses = {
  host: appServerUrl.hostname,
  ports: getPorts(Number(appServerUrl.port) - BASE_PORTS.app),
};
const inboxUrl = `http://${addresses.host}:${addresses.ports.inbox}`;
const operator = {
  appUrl: `${appServerUrl.origin}/`,
  termsUrl: `${inboxUrl}/terms`,
  privacyUrl: `${inboxUrl}/privacy`,
  supportEmail: 'support@tern.test',
};
const platformAdapters = createPlatformAdapters();
const backend = createLazyBackend(
  async () => (await import('./emulatorBackend')).createBackend(addresses),
  platformAdapters.reportError,
);
const mediaAdapters = createMediaAdapters(async (putContent) =>
  (await import('./media/diskMediaStore')).createDiskMediaStore(addresses, backend, putContent),
);
const pushService = createFakePushService();
// For the developer console and the browser tests.
Object.assign(globalThis, { pushService });
const loadNotificationAdapters = async () => ({
  pushService,
  notifier: (await import('../src/services/push/platform/systemNotifier')).systemNotifier,
});

registerRootComponent(
  createApp({ ...platformAdapters, ...mediaAdapters, backend, operator, loadNotificationAdapters }),
);
