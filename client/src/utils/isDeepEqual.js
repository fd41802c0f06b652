import { replaceEqualDeep } from "@tanstack/react-query";

/** Compares plain objects and arrays by value, and anything else by identity. */
export function isDeepEqual(first, second) {
  return replaceEqualDeep(first, second) === first;
}
