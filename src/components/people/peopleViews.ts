// The views of people, groups and links that load on demand. As separate `import()` targets, their shared code would
// load at start-up.
export { ContactInfo } from '../contacts/ContactInfo';
export { GroupInfo } from '../groups/GroupInfo';
export { InvitationView } from './InvitationView';
export { JoinRequestBar } from './JoinRequestBar';
export { LinkSettings } from './LinkSettings';
export { MemberProfile } from './MemberProfile';
export { ReportForm } from './ReportForm';
