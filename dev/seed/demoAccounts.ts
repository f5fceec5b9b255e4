// The test logins. Their codes arrive in the development inbox like any other address's.

export const DEMO_ACCOUNTS = [
  { email: 'mina@example.test', handle: 'mina', displayName: 'Mina Sato' },
  { email: 'arjun@example.test', handle: 'arjun', displayName: 'Arjun Rao' },
  { email: 'lucia@example.test', handle: 'lucia', displayName: 'Lucía Ferrer' },
] as const;

/** The other people in the logins' chats. */
export const DEMO_CONTACTS = [
  { email: 'noor@example.test', handle: 'noor', displayName: 'Noor Haddad' },
  { email: 'kenji@example.test', handle: 'kenji', displayName: 'Kenji Sato' },
  { email: 'yui@example.test', handle: 'yui', displayName: 'Yui Sato' },
  { email: 'tomas@example.test', handle: 'tomas', displayName: 'Tomás Pereira' },
] as const;

export type DemoHandle = (typeof DEMO_ACCOUNTS | typeof DEMO_CONTACTS)[number]['handle'];
