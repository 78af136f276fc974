import {
  addKind,
  allKinds,
  kindByKey,
  kindNamed,
  shiftKind,
  showKind,
  SUGGESTED_KINDS,
  type KindPlan,
  type WorkKind,
} from '@bonsai/domain';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Button } from '@/components/Button';
import { ChipRow } from '@/components/Chip';
import { EntryRow } from '@/components/EntryRow';
import { Group } from '@/components/Group';
import { openMenu } from '@/components/overlay/overlays';
import { attempt } from '@/components/overlay/toast';
import { Screen } from '@/components/Screen';
import { Meta } from '@/components/Text';
import { dotted } from '@/core/format';
import { useKinds } from '@/stores/collection';
import { openKindForm } from '../navigation/destinations';
import { commit } from '../saving/commit';
import { iconOf } from './kind-icons';

function openKindMenu(kind: WorkKind, index: number, isLast: boolean): void {
  const { key, name, hidden } = kind;
  const shift = (step: number): unknown =>
    commit(`Reordered ${name}`, (view) => shiftKind(kind, step, view));
  const toggle = (): unknown =>
    commit(
      hidden ? `${name} is shown` : `${name} is hidden, and its records are kept`,
      (view, moment) => showKind(kind, hidden, view, moment),
    );
  openMenu(name, [
    { label: 'Rename or change icon', onPress: () => openKindForm(key) },
    index > 1 && { label: 'Move to the top', onPress: () => shift(-index) },
    index > 0 && { label: 'Move up', onPress: () => shift(-1) },
    !isLast && { label: 'Move down', onPress: () => shift(1) },
    { label: hidden ? 'Show' : 'Hide', onPress: toggle },
  ]);
}

const add = (plan: KindPlan): unknown =>
  commit(`Added ${plan.name}`, (view, moment) => addKind(plan, view, moment));

/** The tiles of the record sheet, in their order. */
export function KindsScreen(): ReactNode {
  const kinds = useKinds();
  const all = allKinds(kinds);
  const suggested = SUGGESTED_KINDS.filter(({ name }) => !kindNamed(name, kinds));
  return (
    <Screen
      title="Kinds of work"
      footer={<Button icon="plus" label="Add your own kind" onPress={() => openKindForm()} />}
    >
      <ScrollView>
        {suggested.length > 0 && (
          <>
            <Group heading="Add with one tap" />
            <ChipRow gutter>
              {suggested.map((plan) => (
                <Button
                  key={plan.name}
                  look="small"
                  icon={iconOf(plan)}
                  label={plan.name}
                  spoken={`Add ${plan.name}`}
                  onPress={() => attempt(() => add(plan))}
                />
              ))}
            </ChipRow>
          </>
        )}
        <Group heading="Tiles">
          {all.map((kind, index) => {
            const countsAs = kind.kindId && `Counts as ${kindByKey(kind.type, kinds).name}`;
            const line = dotted(kind.hidden && 'Hidden', countsAs);
            return (
              <EntryRow
                key={kind.key}
                icon={iconOf(kind)}
                title={kind.name}
                hint="more"
                onPress={() => openKindMenu(kind, index, index === all.length - 1)}
              >
                {line !== '' && <Meta>{line}</Meta>}
              </EntryRow>
            );
          })}
        </Group>
      </ScrollView>
    </Screen>
  );
}
