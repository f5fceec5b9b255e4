// The call views, as components that load their code at their first render.
import { createLazyComponent } from '../common/createLazyComponent';

const loadViews = () => import('./callViews');

export const CallLayer = createLazyComponent(async () => (await loadViews()).CallLayer);
export const CallMemberPicker = createLazyComponent(async () => (await loadViews()).CallMemberPicker);
export const DockedCall = createLazyComponent(async () => (await loadViews()).DockedCall);
export const JoinCallBar = createLazyComponent(async () => (await loadViews()).JoinCallBar);
