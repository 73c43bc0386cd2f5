export function encodeBase64(bytes: Iterable<number>): string {
  return btoa(String.fromCharCode(...bytes));
}
