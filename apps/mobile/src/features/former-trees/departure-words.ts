import { DEPARTURE_LABELS, type Departure } from '@bonsai/domain';
import { formatDay } from '@/core/format';

/** "Sold 3 Mar 2026" */
export function departureWords({ reason, day }: Departure): string {
  return `${DEPARTURE_LABELS[reason]} ${formatDay(day)}`;
}
