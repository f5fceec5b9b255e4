// On desktop, productionBackend.ts is a script of its own.
export { loadBackendScript as createBackend } from './backendScript';
