import {
  addKind,
  kindByKey,
  kindNamed,
  recordWork,
  SUGGESTED_KINDS,
  yearOf,
  type Day,
  type Work,
} from '@bonsai/domain';
import { idsNamed } from './arrangements';
import type { Keeper } from './keeper';

const OWN_KINDS = ['Defoliate', 'Decandle', 'Flowering'];

export function addOwnKinds(keeper: Keeper, day: Day): void {
  for (const plan of SUGGESTED_KINDS.filter(({ name }) => OWN_KINDS.includes(name))) {
    keeper.act(day, (all, moment) => addKind(plan, all, moment));
  }
}

/** By the day of the year: the kind's name, the trees and the details. */
const YEARLY: Partial<Record<string, [string, string, Work['details']?]>> = {
  '05-24': ['Flowering', 'Azalea'],
  '06-06': ['Defoliate', 'Maple [12]', { part: 'Whole tree' }],
  '06-28': ['Decandle', 'pine'],
  '07-19': [
    'Pest',
    'Juniper',
    { pest: 'Spider mites', product: 'Neem oil', dilution: '5 ml per litre' },
  ],
};

export function doSeasonalWork(keeper: Keeper, date: Day): void {
  const [name, named, details = {}] = YEARLY[date.slice(5)] ?? [];
  if (!name || !named) return;
  keeper.act(date, (all, moment) => {
    const { type, kindId } = kindByKey(kindNamed(name, all.kinds) ?? '', all.kinds);
    return recordWork(idsNamed(keeper, named), { type, kindId, date, details }, all, moment);
  });
}

/** Each year a third of the trees go into pots of their own, and keep their mix. */
export function repotSome(keeper: Keeper, date: Day, everyNth: number): void {
  const treeIds = idsNamed(keeper, ` ${(yearOf(date) % everyNth) + 1}$`);
  keeper.act(date, (all, moment) => {
    const pots = treeIds.map((id, index) => {
      const { potLengthCm, substrateId = null } = all.trees.get(id) ?? {};
      const potDescription = index % 2 ? 'Glazed rectangle' : 'Unglazed oval';
      return [
        id,
        { potLengthCm: (potLengthCm ?? 0) + 2, potDepthCm: 6, potDescription, substrateId },
      ] as const;
    });
    const details = { rootWork: 'A third cut back' };
    return recordWork(
      treeIds,
      { type: 'repot', date, details, pots: Object.fromEntries(pots) },
      all,
      moment,
    );
  });
}
