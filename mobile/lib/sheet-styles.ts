import { StyleSheet, type TextStyle } from 'react-native';

/**
 * A style for each of a few values, such as sizes or colours, made when it is first asked for.
 * In a browser, styles from a sheet are compiled once, and plain objects at every render.
 */
export function sheetStyles<Value>(styleOf: (value: Value) => TextStyle): (value: Value) => TextStyle {
  const made = new Map<Value, TextStyle>();
  return (value) => {
    if (!made.has(value)) made.set(value, StyleSheet.create({ style: styleOf(value) }).style);
    return made.get(value)!;
  };
}
