// Call adapters.

export type CallAdapters = Record<never, never>;
