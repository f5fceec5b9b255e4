// Voice calls.
import type { AccountCore, AccountService } from '../account/accountCore';
import type { ContactService } from '../contacts/contactService';

export type CallService = AccountService;

export const createCallService: (
  core: AccountCore,
  dependencies: { contacts: ContactService },
) => CallService = () => ({});
