// Production entry point: constructs the real adapters.
import { registerRootComponent } from 'expo';
import { createApp } from './App';
import { readFirebaseOptions, readOperatorSettings } from './src/config/environment';
import { createLazyBackend } from './src/services/backend/lazyBackend';
import { createMediaAdapters } from './src/services/media/platform/mediaAdapters';
import { createPlatformAdapters } from './src/services/platform/platformAdapters';

const firebaseOptions = readFirebaseOptions();
const operator = readOperatorSettings();
const platformAdapters = createPlatformAdapters();
const backend = createLazyBackend(
  async () => (await import('./src/services/backend/productionBackend')).createBackend(firebaseOptions),
  platformAdapters.reportError,
);
const mediaAdapters = createMediaAdapters(async (putContent) =>
  (await import('./src/services/media/bucketMediaStore')).createBucketMediaStore(backend, putContent),
);
const loadNotificationAdapters = async () =>
  (await import('./src/services/push/platform/notificationAdapters')).notificationAdapters;

registerRootComponent(
  createApp({ ...platformAdapters, ...mediaAdapters, backend, operator, loadNotificationAdapters }),
);
