/** "1 day", "2 days". Hermes has no `Intl.PluralRules`. */
export function plural(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}
