import { suggestionsFor } from '@bonsai/domain';
import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { Chip, ChipRow } from '@/components/Chip';

const MOST_SHOWN = 20;

/** Chips that fill a text field. Free text stays allowed. */
export function Suggestions({
  name,
  candidates,
}: {
  name: string;
  candidates: readonly string[];
}): ReactNode {
  const { setValue } = useFormContext();
  const typed = useWatch<Record<string, string>>({ name }) ?? '';
  const offered = suggestionsFor(typed, candidates).slice(0, MOST_SHOWN);
  if (offered.length === 0) return null;
  return (
    <ChipRow>
      {offered.map((text) => (
        <Chip
          key={text}
          label={text}
          onPress={() => setValue(name, text, { shouldDirty: true, shouldValidate: true })}
        />
      ))}
    </ChipRow>
  );
}
