// On desktop, emulatorBackend.ts is a script of its own.
export { loadBackendScript as createBackend } from '../src/services/backend/backendScript';
