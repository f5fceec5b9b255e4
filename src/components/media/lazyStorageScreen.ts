// The Storage screen, which loads on demand.
import { createLazyComponent } from '../common/createLazyComponent';

export const StorageScreen = createLazyComponent(
  async () => (await import('../../screens/StorageScreen')).StorageScreen,
);
