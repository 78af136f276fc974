import { isDay, NO_FILTER, type TreeFilter } from '@bonsai/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

/** The filter that a garden's tabs share. Home opens it on the trees that a day's watering missed. */
export function useGardenFilter(): [TreeFilter, (filter: TreeFilter) => void] {
  const { unwatered = '' } = useLocalSearchParams<{ unwatered?: string }>();
  const [filter, setFilter] = useState<TreeFilter>({
    ...NO_FILTER,
    lastDone: isDay(unwatered) ? { kind: 'water', before: unwatered } : null,
  });
  const change = (next: TreeFilter): void => {
    if (unwatered && !next.lastDone) router.setParams({ unwatered: undefined });
    setFilter(next);
  };
  return [filter, change];
}
