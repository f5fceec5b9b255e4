// The message menu's entries that save to Favorites.
import type { Message } from '../types/message';
import type { MenuItem } from '../types/overlays';

const getNoItems = (): MenuItem[] => [];

/** The returned function keeps its identity between renders. */
export function useFavoriteMenuItems(): (message: Message) => MenuItem[] {
  return getNoItems;
}
