// The views of people, groups and links, as components that load their code at their first render.
import { createLazyComponent } from '../common/createLazyComponent';

const loadViews = () => import('./peopleViews');

export const ContactInfo = createLazyComponent(async () => (await loadViews()).ContactInfo);
export const GroupInfo = createLazyComponent(async () => (await loadViews()).GroupInfo);
export const InvitationView = createLazyComponent(async () => (await loadViews()).InvitationView);
export const JoinRequestBar = createLazyComponent(async () => (await loadViews()).JoinRequestBar);
export const LinkSettings = createLazyComponent(async () => (await loadViews()).LinkSettings);
export const MemberProfile = createLazyComponent(async () => (await loadViews()).MemberProfile);
export const ReportForm = createLazyComponent(async () => (await loadViews()).ReportForm);
