// Production entry point: constructs the real adapters.
import { registerRootComponent } from 'expo';
import { createApp } from './App';
import { readFirebaseOptions } from './src/config/environment';
import { createLazyBackend } from './src/services/backend/lazyBackend';
import { createPlatformAdapters } from './src/services/platform/platformAdapters';

const firebaseOptions = readFirebaseOptions();
const backend = createLazyBackend(async () =>
  (await import('./src/services/backend/productionBackend')).createProductionBackend(firebaseOptions),
);

registerRootComponent(createApp({ ...createPlatformAdapters(), backend }));
