// The default ErrorReporter. Tern sends no report off the device.
import type { ErrorReporter } from '../../types/adapters';

export const reportError: ErrorReporter = (operation, cause) => console.warn(`${operation} failed`, cause);
