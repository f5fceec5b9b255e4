// Mocks of the native modules that attachments use.
