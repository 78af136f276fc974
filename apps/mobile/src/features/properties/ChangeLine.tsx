import { changeParts, joinLeftToRight, type PropertyChange } from '@bonsai/domain';
import type { ReactNode } from 'react';
import { Meta, Text } from '@/components/Text';
import { useFormats } from '@/stores/formats';

/** One property of an entry, with its new value set apart: "height 30 → 32 cm". */
export function ChangeLine({ change }: { change: PropertyChange }): ReactNode {
  const { label, old, value } = changeParts(change, useFormats());
  const line = old === null ? value : joinLeftToRight([old, value], ' → ');
  const at = line.lastIndexOf(value);
  return (
    <Meta>
      {`${label} ${line.slice(0, at)}`}
      <Text kind="label">{value}</Text>
      {line.slice(at + value.length)}
    </Meta>
  );
}
