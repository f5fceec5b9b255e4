// Routes of saved items and notes.
import type { FavoriteRouteParams } from '../../types/favorite';
import type { DetailRoutes } from '../../types/routes';

export const FAVORITE_ROUTES: DetailRoutes<keyof FavoriteRouteParams> = {};
