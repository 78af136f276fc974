import { allKinds, kindByKey, type WorkKind } from '@bonsai/domain';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Field } from '@/components/form/Field';
import { useKinds } from '@/stores/collection';
import { iconOf } from './kind-icons';
import { Tile, TileGrid } from './Tile';

interface Props {
  label?: string;
  /** Narrows the kinds that are offered. Without it, they are those that have a tile. */
  offers?: (kind: WorkKind) => boolean;
}

/** Chooses the form's `type`, which holds the key of a kind. */
export function TypeField({ label = 'Type', offers }: Props): ReactNode {
  const kinds = useKinds();
  const { field, fieldState, formState } = useController<{ type: string }>({ name: 'type' });
  // A record keeps a kind that has been hidden since.
  const opened = formState.defaultValues?.type;
  const offered = allKinds(kinds).filter(
    (kind) => kind.key === opened || (offers ? offers(kind) : !kind.hidden),
  );
  const chosen = field.value && kindByKey(field.value, kinds).key;
  return (
    <Field label={label} problem={fieldState.error?.message}>
      <TileGrid role="radiogroup" aria-label={label}>
        {offered.map((kind) => (
          <Tile
            key={kind.key}
            icon={iconOf(kind)}
            label={kind.name}
            chosen={chosen === kind.key}
            onPress={() => field.onChange(kind.key)}
          />
        ))}
      </TileGrid>
    </Field>
  );
}
