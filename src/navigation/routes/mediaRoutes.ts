// Routes of attachments and storage.
import type { MediaRouteParams } from '../../types/media';
import type { DetailRoutes } from '../../types/routes';

export const MEDIA_ROUTES: DetailRoutes<keyof MediaRouteParams> = {};
