import {
  addDays,
  addTree,
  isKept,
  recordWork,
  setDeparture,
  setWalkOrder,
  tagTrees,
  type Day,
  type Departure,
} from '@bonsai/domain';
import type { Keeper } from './keeper';

const TAGS = { Evergreen: 'Juniper|pine|Olive', 'Frost-tender': 'Olive|Azalea', Show: ' 1$' };

/** Each with its garden, and how many days ago it left. */
const FORMER: [
  name: string,
  species: string,
  garden: string,
  ago: number,
  Omit<Departure, 'day'>,
][] = [
  [
    'Larch',
    'Larix kaempferi',
    'Shade bench',
    410,
    { reason: 'died', note: 'Dried out in a heatwave' },
  ],
  [
    'Cotoneaster',
    'Cotoneaster horizontalis',
    'Patio',
    95,
    { reason: 'sold', note: 'At the club auction' },
  ],
];

/** The ids of the trees that are kept and whose names match. */
export function idsNamed(keeper: Keeper, named: string): string[] {
  return [...keeper.rows.of('bonsai').values()]
    .filter((tree) => isKept(tree) && new RegExp(named).test(tree.name))
    .map(({ id }) => id);
}

/** Adds the trees that will leave, the tags, and the order of one bench. */
export function arrange(keeper: Keeper, day: Day, gardenIds: ReadonlyMap<string, string>): void {
  for (const [name, species, garden] of FORMER) {
    const values = { name, species, gardenId: gardenIds.get(garden) ?? null };
    keeper.act(day, (_, moment) => addTree(values, moment));
  }
  for (const [tag, named] of Object.entries(TAGS)) {
    keeper.act(day, (all, moment) =>
      tagTrees(idsNamed(keeper, named), { add: [tag] }, all, moment),
    );
  }
  const walk = ['Juniper 2', 'pine 1', 'Juniper 1', 'pine [23]', 'Juniper 3'];
  const treeIds = walk.flatMap((named) => idsNamed(keeper, named));
  keeper.act(day, (all, moment) => setWalkOrder(treeIds, all, moment));
}

/** What happens a set time before today, so that the sample shows it in any season. */
export function addRecentEvents(keeper: Keeper, day: Day, today: Day): void {
  for (const [name, , , ago, how] of FORMER) {
    if (day !== addDays(today, -ago)) continue;
    keeper.act(day, (all, moment) =>
      setDeparture(idsNamed(keeper, name), { ...how, day }, all, moment),
    );
  }
  if (day !== addDays(today, -42)) return;
  const wiring = { type: 'wire', date: day } as const;
  keeper.act(day, (all, moment) => recordWork(idsNamed(keeper, 'Maple 1'), wiring, all, moment));
}
