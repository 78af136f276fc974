import { byName, recipeOf } from '@bonsai/domain';
import { ChoiceRow } from '@/components/ChoiceRow';
import { closeSheet, openSheet } from '@/components/overlay/overlays';
import { formatNumber } from '@/core/format';
import { currentCollection } from '@/stores/collection';
import { openNewSubstrate } from '../navigation/destinations';

/** The empty id stands for no substrate, under the name `unset`. */
export function pickSubstrate(
  currentId: string,
  unset: string,
  onPick: (id: string) => void,
): void {
  const mixes = [...currentCollection().substrates.values()].sort(byName);
  const choice = (id: string) => ({
    chosen: id === currentId,
    onPress: () => closeSheet() && onPick(id),
  });
  const content = (
    <>
      {mixes.map((mix) => (
        <ChoiceRow
          key={mix.id}
          label={mix.name}
          detail={recipeOf(mix, formatNumber)}
          {...choice(mix.id)}
        />
      ))}
      <ChoiceRow label={unset} {...choice('')} />
      <ChoiceRow
        icon="plus"
        label="New substrate"
        onPress={() => closeSheet() && openNewSubstrate(onPick)}
      />
    </>
  );
  openSheet({ title: 'Substrate', content });
}
