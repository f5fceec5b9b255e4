// The Storage screen, which loads on demand.
import { createLazyComponent } from '../components/common/createLazyComponent';

export const StorageScreen = createLazyComponent(async () => (await import('./StorageScreen')).StorageScreen);
