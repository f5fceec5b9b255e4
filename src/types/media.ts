// Media adapters and routes.

export type MediaAdapters = Record<never, never>;
export type MediaRouteParams = Record<never, never>;
