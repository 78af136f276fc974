import { useLocalSearchParams } from 'expo-router';

const BETWEEN_IDS = '_';

/**
 * A list of ids goes in the address's fragment, which a browser keeps to itself. In the query, 500 of
 * them would make a reload's request longer than servers and proxies accept.
 */
export function listing(ids: readonly string[]): `#${string}` {
  return `#${ids.join(BETWEEN_IDS)}`;
}

export function useListedIds(): string[] {
  const { '#': listed } = useLocalSearchParams<{ '#'?: string }>();
  return listed ? [...new Set(listed.split(BETWEEN_IDS))] : [];
}
