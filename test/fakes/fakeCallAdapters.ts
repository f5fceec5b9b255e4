// Call adapters in memory.
export const createFakeCallAdapters = () => ({});
