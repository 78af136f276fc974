import type { Formats } from '@bonsai/domain';
import { useMemo } from 'react';
import { formatDay, formatNumber } from '@/core/format';
import { useCollection } from './collection';

export function useFormats(): Formats {
  const units = useCollection((view) => view.settings.units);
  return useMemo(() => ({ units, number: formatNumber, day: formatDay }), [units]);
}
