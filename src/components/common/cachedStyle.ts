// Registered styles for values known only at run time. On desktop, an inline style is compiled again at each render.
import { StyleSheet, type TextStyle } from 'react-native';

/** `value` must come from a small set, such as the palette's colors: entries are never removed. */
export function createStyleCache(buildStyle: (value: string) => TextStyle): (value: string) => TextStyle {
  const styles = new Map<string, TextStyle>();
  return (value) => {
    if (!styles.has(value)) styles.set(value, StyleSheet.create({ style: buildStyle(value) }).style);
    return styles.get(value)!;
  };
}
