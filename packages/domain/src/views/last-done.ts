import type { Day } from '../model/day';
import { shownKinds, type Kinds, type WorkKind } from '../model/work-kinds';
import { lastDone, type Summary } from './summary';

const isCare = ({ type, kindId }: WorkKind): boolean =>
  kindId !== null || (type !== 'note' && type !== 'photo');

/** When each kind of work with a tile was last done on a tree. Plain notes and photos are no work. */
export function lastDoneByKind(
  summary: Summary | undefined,
  kinds: Kinds,
): { kind: WorkKind; day: Day }[] {
  return shownKinds(kinds)
    .filter(isCare)
    .flatMap((kind) => {
      const day = lastDone(summary, kind.key);
      return day ? { kind, day } : [];
    });
}
