import {
  byName,
  searchTrees,
  setBatchTrees,
  SubjectGone,
  treeIdsOf,
  treesOpenToWork,
  type Changes,
  type RecordGroup,
} from '@bonsai/domain';
import { useState, type ReactNode } from 'react';
import { Button, IconButton } from '@/components/Button';
import { ChoiceRow } from '@/components/ChoiceRow';
import { Row } from '@/components/Layout';
import { List } from '@/components/List';
import { attempt } from '@/components/overlay/toast';
import { useDismissKey } from '@/components/overlay/use-dismiss-key';
import { Screen } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { count, dotted } from '@/core/format';
import { useCollection } from '@/stores/collection';
import { readDay } from '@/stores/record-groups';
import { commit } from '../saving/commit';
import { toggled } from '@/core/toggled';

function addedAndDropped({ created, deleted }: Changes): string {
  const [added, dropped] = [created.records.length, deleted.records.length];
  return dotted(
    added > 0 && `${count(added, 'tree')} added`,
    dropped > 0 && `${count(dropped, 'tree')} dropped`,
  );
}

export function BatchTreesEditor({
  group,
  onDone,
}: {
  group: RecordGroup;
  onDone: () => void;
}): ReactNode {
  const trees = useCollection((view) => view.trees);
  const gardens = useCollection((view) => view.gardens);
  const [opened] = useState(group);
  const [ticked, setTicked] = useState<ReadonlySet<string>>(new Set(treeIdsOf(group.records)));
  const [query, setQuery] = useState('');
  const inBatch = new Set(treeIdsOf(opened.records));
  const open = new Set(treesOpenToWork([...trees.keys()], { trees }, opened.records[0].date));
  const named = [...trees.values()]
    .filter((tree) => open.has(tree) || inBatch.has(tree.id))
    .sort(byName);
  const tickedCount = named.filter(({ id }) => ticked.has(id)).length;
  useDismissKey(onDone);

  const save = async (): Promise<void> => {
    const ofTheDay = await readDay(opened.records[0].date);
    if (!ofTheDay.some(({ id }) => opened.records.some((record) => record.id === id))) {
      throw new SubjectGone('records');
    }
    await commit(addedAndDropped, (view, moment) =>
      setBatchTrees(opened, [...ticked], view, moment, ofTheDay),
    );
    onDone();
  };
  return (
    <Screen
      title="Add or drop trees"
      leading={<IconButton icon="close" label="Cancel" onPress={onDone} />}
      footer={
        <Button
          label={`Save on ${count(tickedCount, 'tree')}`}
          disabled={tickedCount === 0}
          onPress={() => attempt(save)}
        />
      }
    >
      <Row padded>
        <SearchField label="Search trees" text={query} onChange={setQuery} />
      </Row>
      <List
        data={searchTrees(named, query)}
        keyExtractor={(tree) => tree.id}
        renderItem={({ item: { id, name, gardenId } }) => (
          <ChoiceRow
            label={name}
            detail={gardens.get(gardenId ?? '')?.name}
            ticked={ticked.has(id)}
            onPress={() => setTicked(toggled(ticked, id))}
          />
        )}
      />
    </Screen>
  );
}
