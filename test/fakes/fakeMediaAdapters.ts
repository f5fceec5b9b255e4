// Media adapters in memory.
export const createFakeMediaAdapters = () => ({});
