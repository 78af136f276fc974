import { nameKey } from './typed-text';

/**
 * Gives each name once, whatever its case, and numbers the repeats from 2. No name that it gives is
 * one of `taken`.
 */
export function distinctNames(
  taken: readonly string[],
  numbered = (name: string, number: number): string => `${name} ${number}`,
): (wanted: string) => string {
  const lastNumbers = new Map(taken.map((name) => [nameKey(name), 1]));
  return (wanted) => {
    const key = nameKey(wanted);
    let name = wanted;
    let number = lastNumbers.get(key) ?? 1;
    while (lastNumbers.has(nameKey(name))) name = numbered(wanted, ++number);
    lastNumbers.set(nameKey(name), 1).set(key, number);
    return name;
  };
}
