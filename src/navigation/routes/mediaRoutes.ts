// Routes of attachments and storage.
import { createLazyComponent } from '../../components/common/createLazyComponent';
import type { MediaRouteParams } from '../../types/media';
import type { DetailRoutes } from '../../types/routes';

export const MEDIA_ROUTES: DetailRoutes<keyof MediaRouteParams> = {
  Storage: {
    path: 'me/storage',
    tab: 'Me',
    component: createLazyComponent(async () => (await import('../../screens/StorageScreen')).StorageScreen),
  },
  ImageViewer: {
    path: 'images/:itemId',
    tab: 'Chats',
    component: createLazyComponent(async () => (await import('../../screens/ImageViewerScreen')).ImageViewerScreen),
  },
};
