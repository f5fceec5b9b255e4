// Filters the list of favorites by text and by tag. What it derives from a favorite is cached until that changes.
import { countBy } from 'es-toolkit/array/countBy';
import type { Favorite } from '../../domain/favorite/favorite';
import { listNoteTags } from '../../domain/favorite/noteText';
import { parseSearchTerms } from '../../utils/searchTerms';
import { memoizeWeakly } from '../../utils/memoization';
import { createFavoriteEntry, findMatchingItems } from '../search/searchEntries';

/** Search finds the rarer ones. */
const MAX_LISTED_TAG_COUNT = 50;

const getTags = memoizeWeakly((favorite: Favorite) => (favorite.kind === 'note' ? listNoteTags(favorite) : []));
const getSearchEntry = memoizeWeakly(createFavoriteEntry);

/** Most used first. */
export function listTags(favorites: Favorite[]): string[] {
  // The prefix keeps a tag such as `constructor` from naming a property of every object.
  return Object.entries(countBy(favorites.flatMap(getTags), (tag) => `#${tag}`))
    .sort(([leftTag, leftCount], [rightTag, rightCount]) => rightCount - leftCount || (leftTag < rightTag ? -1 : 1))
    .slice(0, MAX_LISTED_TAG_COUNT)
    .map(([tag]) => tag.slice(1));
}

export function filterFavorites(favorites: Favorite[], query: string, tag: string | undefined): Favorite[] {
  const taggedFavorites = tag ? favorites.filter((favorite) => getTags(favorite).includes(tag)) : favorites;
  const terms = parseSearchTerms(query);
  return terms.length > 0 ? findMatchingItems(taggedFavorites.map(getSearchEntry), terms) : taggedFavorites;
}
