import { isHardPruning, type Day, type Measurement } from '@bonsai/domain';
import { useKinds } from '@/stores/collection';
import { useHistoryRows } from '@/stores/history-rows';

export type MarkKind = 'repot' | 'prune';

/** The days of the work that explains a jump. Only the history that the points span is read. */
export function useChartMarks(
  treeId: string,
  points: readonly Measurement[],
): Record<MarkKind, Day[]> {
  const kinds = useKinds();
  const span = { from: points[0]?.day ?? '', until: points.at(-1)?.day ?? '' };
  const treeIds = span.from < span.until ? [treeId] : [];
  const { rows: repots = [] } = useHistoryRows('records', treeIds, { kind: 'repot', ...span });
  const { rows: prunings = [] } = useHistoryRows('records', treeIds, { kind: 'prune', ...span });
  return {
    repot: repots.map(({ date }) => date),
    prune: prunings.filter((pruning) => isHardPruning(pruning, kinds)).map(({ date }) => date),
  };
}
