/** Returns at most `maxLength` code points of `name`, so that no surrogate pair is split. */
export function truncateName(name: string, maxLength: number): string {
  return Array.from(name).slice(0, maxLength).join('').trimEnd();
}
