// Media functions.
export {};
