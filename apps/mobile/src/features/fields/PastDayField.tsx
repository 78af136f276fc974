import { addDays } from '@bonsai/domain';
import type { ReactNode } from 'react';
import { DayField } from '@/components/form/DayField';
import { useToday } from '@/core/use-today';

/** The day that something was done. */
export function PastDayField({ label = 'Date' }: { label?: string }): ReactNode {
  const today = useToday();
  return (
    <DayField
      name="date"
      label={label}
      latest={today}
      shortcuts={{ Today: today, Yesterday: addDays(today, -1) }}
    />
  );
}
