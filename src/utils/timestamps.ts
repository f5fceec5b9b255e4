// Converts Firestore documents, from the client SDK or the Admin SDK, to the app's plain types.
import { mapValues } from 'es-toolkit/object/mapValues';

function decodeValue(value: unknown): unknown {
  if (typeof value !== 'object' || value === null || Array.isArray(value)) return value;
  if ('toMillis' in value && typeof value.toMillis === 'function') return Math.floor(value.toMillis());
  return mapValues(value, decodeValue);
}

/** Adds `id` and replaces timestamps with milliseconds. Returns `null` for a missing document. */
export function decodeDocument<T>(snapshot: { id: string; data(): object | undefined }): (T & { id: string }) | null {
  const fields = snapshot.data();
  return fields ? { ...(decodeValue(fields) as T), id: snapshot.id } : null;
}
