// The test logins. Their codes arrive in the development inbox like any other address's.

export const DEMO_ACCOUNTS = [
  { email: 'mina@example.test', handle: 'mina', displayName: 'Mina Sato' },
  { email: 'arjun@example.test', handle: 'arjun', displayName: 'Arjun Rao' },
  { email: 'lucia@example.test', handle: 'lucia', displayName: 'Lucía Ferrer' },
] as const;
