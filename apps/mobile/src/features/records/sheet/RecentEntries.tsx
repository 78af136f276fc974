import {
  detailTexts,
  isTallyOfDetails,
  kindOfWork,
  tallyKeysOf,
  type TreeRecord,
  type WorkKind,
} from '@bonsai/domain';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Chip, ChipRow } from '@/components/Chip';
import { dotted } from '@/core/format';
import { SIZE } from '@/core/theme';
import { currentCollection, useKinds } from '@/stores/collection';
import { useFirstRead } from '@/stores/history';
import { readRecentEntries } from '@/stores/recent-details';

const MOST_SHOWN = 6;

interface Props {
  treeIds: readonly string[];
  onChoose: (kind: WorkKind, details: TreeRecord['details']) => void;
}

/** The most recent entries with details, each one tap. */
export function RecentEntries({ treeIds, onChoose }: Props): ReactNode {
  const kinds = useKinds();
  // The summaries tell at once whether there are any, so nothing shifts when they have been read.
  const [hasAny] = useState(() => {
    const { trees, summaries } = currentCollection();
    return tallyKeysOf(trees.keys(), summaries).some(isTallyOfDetails);
  });
  const { value: entries = [] } = useFirstRead(() => readRecentEntries(treeIds));
  if (!hasAny) return null;
  return (
    <View role="group" aria-label="Recent entries" style={{ minHeight: SIZE.touch }}>
      <ChipRow>
        {entries
          .map((entry) => ({ entry, kind: kindOfWork(entry, kinds) }))
          .filter(({ kind }) => !kind.hidden)
          .slice(0, MOST_SHOWN)
          .map(({ entry, kind }) => (
            <Chip
              key={entry.id}
              label={dotted(kind.name, detailTexts(entry).join(', '))}
              onPress={() => onChoose(kind, entry.details)}
            />
          ))}
      </ChipRow>
    </View>
  );
}
