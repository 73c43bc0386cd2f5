export function countOccurrences(values: string[]): Map<string, number> {
  const countsByValue = new Map<string, number>();
  for (const value of values) countsByValue.set(value, (countsByValue.get(value) ?? 0) + 1);
  return countsByValue;
}
