import type { Formats } from '@bonsai/domain';
import { formatDay, formatNumber } from '@/core/format';
import { useCollection } from './collection';

export function useFormats(): Formats {
  const units = useCollection((view) => view.settings.units);
  const properties = useCollection((view) => view.properties);
  return { units, number: formatNumber, day: formatDay, properties };
}
