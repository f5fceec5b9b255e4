// Mocks of the native modules that calls use.
