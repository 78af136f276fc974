import {
  addDays,
  addGarden,
  addPhotos,
  addSubstrate,
  addTree,
  changeTrees,
  moveEach,
  moveTrees,
  planWork,
  recordWork,
  storagePathOf,
  STYLE_SUGGESTIONS,
  wayBack,
  writeStory,
  yearOf,
  type Day,
  type Tree,
  type WorkType,
} from '@bonsai/domain';
import { arrange, addRecentEvents, idsNamed } from './arrangements';
import { Keeper } from './keeper';
import { writeUpNotebook } from './own-properties';
import { checkWireAndSkipOnce, samplePlans } from './plans';
import { paintTree, PORTRAIT } from './portrait';
import { addOwnKinds, doSeasonalWork, repotSome } from './work';

const YEARS = 3;
const TREES_PER_KIND = 3;

const KINDS = [
  ['Juniper', 'Juniperus chinensis', 'Chinese juniper', 'Conifer bench', '#4f7046'],
  ['Black pine', 'Pinus thunbergii', 'Japanese black pine', 'Conifer bench', '#2f5238'],
  ['Maple', 'Acer palmatum', 'Japanese maple', 'Shade bench', '#a8452f'],
  ['Hornbeam', 'Carpinus turczaninowii', 'Korean hornbeam', 'Shade bench', '#8a9440'],
  ['Azalea', 'Rhododendron indicum', 'Satsuki azalea', 'Shade bench', '#b8607e'],
  ['Olive', 'Olea europaea', 'Wild olive', 'Patio', '#6d8064'],
  ['Elm', 'Ulmus parvifolia', 'Chinese elm', 'Patio', '#5d8a3e'],
] as const;

const FEEDS = {
  spring: { product: 'Fish emulsion', amount: '10 ml per litre' },
  autumn: { product: 'Biogold', amount: '6 pellets' },
};

const part = (type: string, parts: number) => ({ type, parts });
const MIXES = [
  { name: 'Conifer mix', components: [part('akadama', 1), part('pumice', 1), part('lava', 1)] },
  { name: 'Broadleaf mix', components: [part('akadama', 2), part('pumice', 1), part('lava', 1)] },
];

/** Three years of a small collection, made by the same functions that the app calls. */
class SampleCollection {
  readonly keeper = new Keeper();
  readonly paintings = new Map<string, Promise<Buffer>>();
  private readonly gardenIds = new Map<string, string>();
  private mixIds: string[] = [];

  constructor(today: Day) {
    const first = addDays(today, -365 * YEARS);
    this.plant(first);
    for (let day = first; day < today; day = addDays(day, 1)) {
      this.tend(day, (yearOf(day) - yearOf(first)) / YEARS);
      addRecentEvents(this.keeper, day, today);
    }
    writeUpNotebook(this.keeper, today);
    this.plan(today);
  }

  private trees(named = ''): Tree[] {
    return this.ids(named).flatMap((id) => this.keeper.rows.get('bonsai', id) ?? []);
  }

  private ids(named = ''): string[] {
    return idsNamed(this.keeper, named);
  }

  private plant(day: Day): void {
    const { keeper, gardenIds } = this;
    for (const name of ['Conifer bench', 'Shade bench', 'Patio', 'Greenhouse']) {
      gardenIds.set(
        name,
        keeper.act(day, ({ gardens }, moment) => addGarden(name, gardens, moment))[0].row.id,
      );
    }
    this.mixIds = MIXES.map(
      (mix) => keeper.act(day, (_, moment) => addSubstrate(mix, moment))[0].row.id,
    );
    KINDS.forEach(([kind, species, commonName, garden], kindIndex) => {
      for (let number = 1; number <= TREES_PER_KIND; number++) {
        const variety = (kindIndex * 5 + number * 3) % 11;
        const values = {
          name: `${kind} ${number}`,
          gardenId: gardenIds.get(garden) ?? null,
          species,
          commonName,
          style: STYLE_SUGGESTIONS[variety % 3] ?? null,
          source: variety % 2 ? 'Club auction' : 'Nursery stock',
          acquiredOn: addDays(day, -140 * variety),
          estGermYear: yearOf(day) - 8 - variety * 2,
          heightCm: 22 + variety * 2,
          trunkWidthCm: 2 + variety / 2,
          potLengthCm: 18 + variety,
          potWidthCm: 13 + variety,
          potDepthCm: 5,
          substrateId: this.mixIds[kindIndex < 2 ? 0 : 1] ?? null,
        };
        keeper.act(day, (_, moment) => addTree(values, moment));
      }
    });
    arrange(keeper, day, gardenIds);
    addOwnKinds(keeper, day);
    const story = 'Bought as garden stock, leaning in a plastic pot.\nThe lean became the design.';
    keeper.act(day, (_, moment) =>
      this.trees('Juniper 1').flatMap((tree) => writeStory(tree, story, '', moment)),
    );
  }

  private record(date: Day, type: WorkType, named = '', notes = '', details = {}): void {
    this.keeper.act(date, (collection, moment) =>
      recordWork(this.ids(named), { type, date, notes, details }, collection, moment),
    );
  }

  private tend(day: Day, growth: number): void {
    const [month, date] = [Number(day.slice(5, 7)), Number(day.slice(8))];
    const growing = month >= 4 && month <= 9;
    if (growing || date % 4 === 1) this.record(day, 'water');
    if (growing && date % 14 === 3)
      this.record(day, 'fertilise', '', '', month < 8 ? FEEDS.spring : FEEDS.autumn);
    const yearly: Record<string, () => void> = {
      '03-14': () => repotSome(this.keeper, day, TREES_PER_KIND),
      '04-12': () =>
        this.keeper.act(day, (all, moment) =>
          moveEach(wayBack(this.trees('Olive|Elm|Azalea'), all.gardens).edits, all, moment),
        ),
      '05-09': () => this.record(day, 'pinch', 'Maple|Juniper'),
      '06-20': () => this.record(day, 'prune', 'Elm|Hornbeam|Azalea', 'Cut back to two leaves'),
      '07-04': () => this.record(day, 'unwire', 'Juniper|pine'),
      '09-27': () => this.photograph(day, growth),
      '10-18': () => this.measure(day),
      '11-08': () =>
        this.record(day, 'wire', 'Juniper|pine', 'Lowered the first branch', {
          gauge: '2.5 mm',
          part: 'Branches',
        }),
      '11-15': () =>
        this.keeper.act(day, (all, moment) =>
          moveTrees(
            this.ids('Olive|Azalea'),
            this.gardenIds.get('Greenhouse') ?? null,
            all,
            moment,
          ),
        ),
    };
    yearly[day.slice(5)]?.();
    doSeasonalWork(this.keeper, day);
  }

  private measure(day: Day): void {
    const edits = this.trees().map(({ id, heightCm, trunkWidthCm }, index) => ({
      treeId: id,
      values: {
        heightCm: (heightCm ?? 0) + 1 + ((index + yearOf(day)) % 3),
        trunkWidthCm: Number(((trunkWidthCm ?? 0) + 0.2).toFixed(1)),
      },
    }));
    this.keeper.act(day, (collection, moment) => changeTrees(edits, collection, moment));
  }

  private photograph(day: Day, growth: number): void {
    this.trees().forEach((tree, index) => {
      const foliage = KINDS[Math.floor(index / TREES_PER_KIND)]?.[4] ?? '#7c9a55';
      this.keeper.act(day, (_, moment) => {
        const storagePath = storagePathOf(moment.newId());
        this.paintings.set(storagePath, paintTree(index + 1, foliage, growth));
        return addPhotos(tree, [{ storagePath, ...PORTRAIT, takenOn: day }], moment);
      });
    });
  }

  private plan(today: Day): void {
    for (const [named, plan] of samplePlans(today)) {
      this.keeper.act(today, (collection, moment) =>
        planWork(this.ids(named), plan, collection, moment),
      );
    }
    checkWireAndSkipOnce(this.keeper, today);
  }
}

export interface Sample {
  keeper: Keeper;
  /** Each photo's file, by its storage path. */
  paintings: Map<string, Buffer>;
}

export async function makeSample(today: Day): Promise<Sample> {
  const { keeper, paintings } = new SampleCollection(today);
  const painted = [...paintings].map(async ([path, jpeg]) => [path, await jpeg] as const);
  return { keeper, paintings: new Map(await Promise.all(painted)) };
}
