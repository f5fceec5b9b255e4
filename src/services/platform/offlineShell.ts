// A phone app's code is installed, so there is nothing to cache.

export function cacheAppShell(): void {}
