// Favorite routes.

export type FavoriteRouteParams = Record<never, never>;
