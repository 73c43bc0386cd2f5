const PLURAL_NOUNS = {
  student: 'students',
  watch: 'watches',
  change: 'changes',
  minute: 'minutes',
  second: 'seconds',
};

/** Returns, for example, "1 watch" or "6 watches". */
export function formatCount(count: number, noun: keyof typeof PLURAL_NOUNS): string {
  return `${count} ${count === 1 ? noun : PLURAL_NOUNS[noun]}`;
}
