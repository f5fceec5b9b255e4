// The call views that load on demand. As separate `import()` targets, their shared code would load at start-up.
export { CallLayer } from './CallLayer';
export { CallMemberPicker } from './CallMemberPicker';
export { DockedCall } from './DockedCall';
export { JoinCallBar } from './JoinCallBar';
