import { isMeasure, measureTrees, shownProperties } from '@bonsai/domain';
import { useState, type ReactNode } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { Meta } from '@/components/Text';
import { currentCollection } from '@/stores/collection';
import { useWalkedTrees } from '@/stores/walked-trees';
import { chosenTreesRoute } from '../navigation/chosen-trees-route';
import { returnToSettings, type Chosen } from '../navigation/destinations';
import { onTrees } from '../saving/commit';
import { Round } from './Round';
import { saveValues } from './save-values';

const TITLE = 'Measuring round';

function MeasuringRound({ treeIds, onSaved }: Chosen): ReactNode {
  const trees = useWalkedTrees(treeIds);
  // Fixed when the form opens, so that nothing arriving from another device shifts under it.
  const [measures] = useState(() => shownProperties(currentCollection()).filter(isMeasure));
  if (measures.length === 0) {
    return (
      <Screen title={TITLE}>
        <EmptyState
          heading="Nothing to measure"
          line="Height and trunk width are hidden. Show one of them in Settings."
          action={{ label: 'Open Settings', onPress: returnToSettings }}
        />
      </Screen>
    );
  }
  return (
    <Round
      title={TITLE}
      button="Save measurements"
      trees={trees}
      properties={measures}
      save={async (edits, options) => {
        await saveValues(onTrees('Measured'), edits, options, measureTrees);
        onSaved?.();
      }}
    >
      <Meta>Fill in what you measure. Empty fields stay as they are.</Meta>
    </Round>
  );
}

export const MeasureScreen = chosenTreesRoute(MeasuringRound);
