// Account deletion functions.
export {};
