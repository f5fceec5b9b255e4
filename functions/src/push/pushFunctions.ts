// Push functions.
export {};
