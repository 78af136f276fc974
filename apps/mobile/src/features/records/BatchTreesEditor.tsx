import { byName, searchTrees, setBatchTrees, treeIdsOf, type RecordGroup } from '@bonsai/domain';
import { useMemo, useState, type ReactNode } from 'react';
import { Button, IconButton } from '@/components/Button';
import { ChoiceRow } from '@/components/ChoiceRow';
import { Row } from '@/components/Layout';
import { List } from '@/components/List';
import { attempt } from '@/components/overlay/toast';
import { useDismissKey } from '@/components/overlay/use-dismiss-key';
import { Screen } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { count } from '@/core/format';
import { useCollection } from '@/stores/collection';
import { commit } from '../saving/commit';
import { toggled } from '@/core/toggled';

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
  const named = useMemo(() => [...trees.values()].sort(byName), [trees]);
  useDismissKey(onDone);

  const save = async (): Promise<void> => {
    onDone();
    await commit(`Record is now on ${count(ticked.size, 'tree')}`, (view, moment) =>
      setBatchTrees(opened, [...ticked], view, moment),
    );
  };
  return (
    <Screen
      title="Add or drop trees"
      leading={<IconButton icon="close" label="Cancel" onPress={onDone} />}
      footer={
        <Button
          label={`Save on ${count(ticked.size, 'tree')}`}
          disabled={ticked.size === 0}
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
