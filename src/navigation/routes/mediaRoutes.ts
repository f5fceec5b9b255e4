// Routes of attachments and storage.
import { createLazyComponent } from '../../components/common/createLazyComponent';
import { StorageScreen } from '../../screens/lazyStorageScreen';
import type { MediaRouteParams } from '../../types/media';
import type { DetailRoutes } from '../../types/routes';

export const MEDIA_ROUTES: DetailRoutes<keyof MediaRouteParams> = {
  Storage: { path: 'me/storage', tab: 'Me', component: StorageScreen },
  ChatMedia: {
    path: 'chats/:conversationId/media',
    tab: 'Chats',
    component: createLazyComponent(async () => (await import('../../screens/ChatMediaScreen')).ChatMediaScreen),
  },
  ImageViewer: {
    path: 'images/:itemId',
    tab: 'Chats',
    component: createLazyComponent(async () => (await import('../../screens/ImageViewerScreen')).ImageViewerScreen),
  },
};
