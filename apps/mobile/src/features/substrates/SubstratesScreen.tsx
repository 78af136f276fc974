import {
  byName,
  cloneSubstrate,
  deleteSubstrate,
  stillThere,
  recipeOf,
  type Substrate,
} from '@bonsai/domain';
import type { ReactNode } from 'react';
import { IconButton } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Column, Row } from '@/components/Layout';
import { List } from '@/components/List';
import { ask, openMenu } from '@/components/overlay/overlays';
import { Screen } from '@/components/Screen';
import { Meta, Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { count, formatNumber } from '@/core/format';
import { currentCollection, useCollection } from '@/stores/collection';
import { commit } from '../saving/commit';
import { openNewSubstrate, openSubstrateEditor } from '../navigation/destinations';

async function confirmDelete(substrate: Substrate): Promise<void> {
  const trees = [...currentCollection().trees.values()];
  const users = trees.filter((tree) => tree.substrateId === substrate.id).length;
  const message =
    users > 0
      ? `${count(users, 'tree uses', 'trees use')} it, and will be left with no substrate.`
      : 'No tree uses it.';
  if (!(await ask({ title: `Delete ${substrate.name}?`, message, confirm: 'Delete' }))) return;
  await commit(`Deleted ${substrate.name}`, () => deleteSubstrate(substrate));
}

function SubstrateRow({ substrate }: { substrate: Substrate }): ReactNode {
  const edit = (): void => openSubstrateEditor(substrate.id);
  const menu = (): void =>
    openMenu(substrate.name, [
      {
        label: 'Clone',
        onPress: () =>
          commit(`Cloned ${substrate.name}`, ({ substrates }, moment) =>
            cloneSubstrate(stillThere('substrates', substrates.get(substrate.id)), moment),
          ),
      },
      { label: 'Edit', onPress: edit },
      { label: 'Delete', destructive: true, onPress: () => confirmDelete(substrate) },
    ]);
  return (
    <Card>
      <Row>
        <Touchable onPress={edit} onLongPress={menu} style={{ flex: 1 }}>
          <Column padded>
            <Text kind="name">{substrate.name}</Text>
            <Meta>{recipeOf(substrate, formatNumber)}</Meta>
          </Column>
        </Touchable>
        <IconButton icon="more" label={`Menu for ${substrate.name}`} onPress={menu} />
      </Row>
    </Card>
  );
}

export function SubstratesScreen(): ReactNode {
  const substrates = useCollection((view) => view.substrates);
  const named = [...substrates.values()].sort(byName);
  const add = (): void => openNewSubstrate();
  return (
    <Screen title="Substrates" place="tab">
      <List
        data={named}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <SubstrateRow substrate={item} />}
        ListEmptyComponent={
          <EmptyState
            heading="No substrates yet"
            line="Keep a soil mix once, and pick it whenever you repot."
            action={{ label: 'Add the first substrate', onPress: add }}
          />
        }
        fab={{ icon: 'plus', label: 'Add substrate', onPress: add }}
      />
    </Screen>
  );
}
