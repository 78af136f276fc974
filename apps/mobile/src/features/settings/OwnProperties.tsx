import {
  orderedOwnProperties,
  shiftOwnProperty,
  showOwnProperty,
  type OwnProperty,
} from '@bonsai/domain';
import type { ReactNode } from 'react';
import { Group, GroupRow } from '@/components/Group';
import { openMenu } from '@/components/overlay/overlays';
import { dotted } from '@/core/format';
import { useCollection } from '@/stores/collection';
import { openOwnPropertyForm } from '../navigation/destinations';
import { commit } from '../saving/commit';

export const KIND_NAMES: Record<OwnProperty['kind'], string> = {
  text: 'Text',
  number: 'Number',
  choice: 'Choice',
};

function openOwnPropertyMenu(property: OwnProperty, isFirst: boolean, isLast: boolean): void {
  const { id, name, hiddenAt } = property;
  const shift = (step: -1 | 1): unknown =>
    commit(`Reordered ${name}`, (view) => shiftOwnProperty(id, step, view));
  const toggle = (): unknown =>
    commit(
      hiddenAt ? `${name} is shown` : `${name} is hidden, and its values are kept`,
      (_, moment) => showOwnProperty(property, !!hiddenAt, moment),
    );
  openMenu(name, [
    { label: 'Edit', onPress: () => openOwnPropertyForm(id) },
    !isFirst && { label: 'Move up', onPress: () => shift(-1) },
    !isLast && { label: 'Move down', onPress: () => shift(1) },
    { label: hiddenAt ? 'Show' : 'Hide', onPress: toggle },
  ]);
}

/** The part of Settings in which the keeper's own properties are made and arranged. */
export function OwnProperties(): ReactNode {
  const ordered = orderedOwnProperties(useCollection((view) => view.properties));
  return (
    <Group heading="Your own properties">
      {ordered.map((property, index) => (
        <GroupRow
          key={property.id}
          label={property.name}
          value={property.hiddenAt ? 'Hidden' : dotted(KIND_NAMES[property.kind], property.unit)}
          onPress={() => openOwnPropertyMenu(property, index === 0, index === ordered.length - 1)}
        />
      ))}
      <GroupRow label="Add a property" colour="green" onPress={() => openOwnPropertyForm()} />
    </Group>
  );
}
