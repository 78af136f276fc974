import type { WorkKind } from '@bonsai/domain';
import type { IconName } from '@/components/icons/Icon';

/** `Icon` draws a fallback for a name that only a newer release knows. */
export const iconOf = ({ icon }: Pick<WorkKind, 'icon'>): IconName => icon as IconName;

/** The icons that a kind can be given, with what a screen reader calls each. */
export const KIND_ICONS: readonly (readonly [IconName, string])[] = [
  ['fallenLeaf', 'Leaf'],
  ['candle', 'Candle'],
  ['deadwood', 'Dead branch'],
  ['graft', 'Graft'],
  ['airLayer', 'Moss ball'],
  ['flower', 'Flower'],
  ['rosette', 'Rosette'],
  ['sun', 'Sun'],
  ['snowflake', 'Snowflake'],
  ['turn', 'Turning arrow'],
  ['tree', 'Tree'],
  ['ruler', 'Ruler'],
  ['water', 'Drop'],
  ['fertilise', 'Sprout'],
  ['prune', 'Scissors'],
  ['pinch', 'Bud'],
  ['wire', 'Coil'],
  ['unwire', 'Loose coil'],
  ['repot', 'Pot'],
  ['pest', 'Beetle'],
  ['photo', 'Camera'],
  ['note', 'Page'],
];
