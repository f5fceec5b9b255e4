// Call functions.
export {};
