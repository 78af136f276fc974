import { cloneTree, copyName, LIMITS, stillThere, treeNameSchema, type Tree } from '@bonsai/domain';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Toggle } from '@/components/Group';
import { closeSheet, openSheet } from '@/components/overlay/overlays';
import { SPACE } from '@/core/theme';
import { readHistory } from '@/stores/history';
import { commit } from '../saving/commit';
import { openTree } from '../navigation/destinations';
import { NameForm } from '../fields/NameForm';

function CloneForm({ tree }: { tree: Tree }): ReactNode {
  const [withRecords, setWithRecords] = useState(false);
  const [withTodos, setWithTodos] = useState(false);

  const clone = async (name: string): Promise<void> => {
    const treeIds = [tree.id];
    const belongings = {
      photos: (await readHistory({ table: 'photos', treeIds })).rows,
      records: withRecords ? (await readHistory({ table: 'records', treeIds })).rows : [],
      todos: withTodos ? (await readHistory({ table: 'todos', treeIds })).rows : [],
    };
    const label = `Cloned ${tree.name}`;
    const { writes } = await commit(
      label,
      ({ trees }, moment) =>
        cloneTree(stillThere('bonsai', trees.get(tree.id)), name, belongings, moment),
      { undoable: false },
    );
    closeSheet();
    openTree(writes[0].row.id);
  };
  return (
    <NameForm
      schema={treeNameSchema}
      name={copyName(tree.name, LIMITS.treeName)}
      example="Juniper 2"
      button="Clone"
      save={clone}
    >
      <View style={{ marginHorizontal: -SPACE.l }}>
        <Toggle label="Include records" on={withRecords} onChange={setWithRecords} />
        <Toggle label="Include to-dos" on={withTodos} onChange={setWithTodos} />
      </View>
    </NameForm>
  );
}

export function askHowToClone(tree: Tree): void {
  openSheet({ title: 'Clone bonsai', content: <CloneForm tree={tree} /> });
}
