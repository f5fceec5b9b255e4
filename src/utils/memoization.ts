// Caches what is derived from an immutable object for as long as that object lives.

export function memoizeWeakly<Key extends object, Value>(deriveValue: (key: Key) => Value): (key: Key) => Value {
  const cache = new WeakMap<Key, Value>();
  return (key) => {
    if (!cache.has(key)) cache.set(key, deriveValue(key));
    return cache.get(key) as Value;
  };
}
