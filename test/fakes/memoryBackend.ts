// Backend in memory, for component tests. It has no rules and no triggers; a test supplies the callables.
import { get } from 'es-toolkit/compat';
import type { Backend, QuerySpec } from '../../src/types/backend';
import { AppError } from '../../src/domain/common/errors';

const OPERATORS = {
  '==': (left, right) => left === right,
  '>': (left, right) => left > right,
  '>=': (left, right) => left >= right,
  '<': (left, right) => left < right,
  in: (left, right) => right.includes(left),
  'array-contains': (left, right) => left.includes(right),
};

export function decodeValue(value) {
  if (value?.$timestamp === undefined) return value;
  return value.$timestamp === 'server' ? Date.now() : value.$timestamp;
}

function comparePositions(left, right) {
  const index = left.findIndex((value, valueIndex) => value !== right[valueIndex]);
  return Number(left[index] > right[index]) - Number(left[index] < right[index]);
}

/** Applies a query's filters, order, cursor and limit to the documents of its collection. */
export function selectDocuments(collection, { filters = [], order, limit }: QuerySpec) {
  const matches = collection.filter(({ value }) =>
    filters.every(([field, operator, operand]) => OPERATORS[operator](get(value, field), decodeValue(operand))),
  );
  if (!order) return matches.slice(0, limit);
  const sign = order.direction === 'asc' ? 1 : -1;
  const getPosition = ({ value }) => [...order.fields.map((field) => value[field]), value.id];
  matches.sort((left, right) => sign * comparePositions(getPosition(left), getPosition(right)));
  const cursor = order.cursor && [...order.cursor.values.map(decodeValue), order.cursor.documentId];
  const minComparison = order.cursor?.isInclusive ? 0 : 1;
  return matches
    .filter((match) => !cursor || sign * comparePositions(getPosition(match), cursor) >= minComparison)
    .slice(0, limit);
}

export function createMemoryBackend(userId: string) {
  const documents = new Map();
  const listeners = new Set<() => void>();
  const callables: Record<string, (request) => unknown> = {};

  function setDocument(path: string, fields: object) {
    documents.set(path, { ...documents.get(path), serverUpdatedAt: Date.now(), ...fields, id: path.split('/').at(-1) });
    listeners.forEach((listener) => listener());
  }

  function runQuery(query: QuerySpec) {
    const collection = [...documents].flatMap(([path, value]) => {
      const segments = path.split('/').slice(0, -1);
      return (query.isCollectionGroup ? segments.at(-1) : segments.join('/')) === query.path ? { path, value } : [];
    });
    return selectDocuments(collection, query);
  }

  function addListener(listener: () => void) {
    const notifyListener = () => queueMicrotask(() => listeners.has(notifyListener) && listener());
    listeners.add(notifyListener);
    notifyListener();
    return () => listeners.delete(notifyListener);
  }

  const backend: Backend = {
    signIn: async () => undefined,
    signOut: async () => undefined,
    setNetworkEnabled: async () => undefined,
    probeHost: async () => true,
    getAuthenticatedUserId: async () => userId,
    async callFunction({ name, requestSchema }, request) {
      if (!callables[name]) throw new AppError('common.errors.unreachable', `callables.${name} is not defined`);
      return callables[name](requestSchema.parse(request));
    },
    async commitWrites(writes) {
      for (const { path, fields, merge } of writes) {
        if (!merge) documents.delete(path);
        setDocument(
          path,
          Object.fromEntries(Object.entries(fields).map(([name, value]) => [name, decodeValue(value)])),
        );
      }
    },
    getDocument: async (path) => documents.get(path) ?? null,
    getDocuments: async (query) => runQuery(query),
    subscribeToDocument(path, onValue) {
      let previousValue;
      return addListener(() => {
        const value = documents.get(path) ?? null;
        if (value !== previousValue) onValue((previousValue = value));
      });
    },
    subscribeToQuery(query, onUpdate) {
      let previousValues;
      return addListener(() => {
        const results = runQuery(query);
        const values = new Map(results.map(({ path, value }) => [path, value]));
        const changedDocuments = results.filter(({ path, value }) => previousValues?.get(path) !== value);
        const removedPaths = [...(previousValues?.keys() ?? [])].filter((path) => !values.has(path));
        const hasChanged = !previousValues || changedDocuments.length + removedPaths.length > 0;
        previousValues = values;
        if (hasChanged) onUpdate({ changedDocuments, removedPaths, size: results.length, isFromServer: true });
      });
    },
  };
  return { ...backend, documents, callables, setDocument };
}
