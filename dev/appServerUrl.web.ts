// The address that the browser loaded the app from.
export const appServerUrl = new URL(window.location.origin);
