import { router, useLocalSearchParams } from 'expo-router';

/** The open tab is part of the address, so that a link or a reload lands on it. */
export function useTab<Tab extends string>(labels: Record<Tab, string>): [Tab, (tab: Tab) => void] {
  const { tab } = useLocalSearchParams<{ tab?: string }>();
  const tabs = Object.keys(labels) as [Tab, ...Tab[]];
  return [tabs.find((each) => each === tab) ?? tabs[0], (next) => router.setParams({ tab: next })];
}
