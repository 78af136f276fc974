import { beforeEach, expect, test } from 'vitest';
import { findTable } from '../src/sheets/importing';
import { ImportingWorld, sheetOf } from './sheets';

let world: ImportingWorld;
beforeEach(() => {
  world = new ImportingWorld();
});

test.for([
  ['Nom|Espèce|Hauteur|Emplacement\nA|B|3|C', ['name', 'species', 'heightCm', 'gardenId']],
  ['名前|樹種|樹高（cm）|備考\nA|B|3|C', ['name', 'species', 'heightCm', 'story']],
  ['tree_name|potHeight|Pot size|Date\nA|3|small|x', ['name', 'potDepthCm', 'new', 'new']],
  ['Tree|Name|Pot size (gal)\n1|Elm|3', ['new', 'name', 'new']],
  ['Naam|Soort|Plant|Standort|Position\nA|B|C|D|E', ['name', 'species', 'new', 'gardenId', 'new']],
  ['Tree|Name\nJuniper|Dragon', ['new', 'name']],
  ['Name|State|Status\nElm|Weak|Dead', ['name', 'new', 'status']],
  ['Name|Position|Garden\nElm|Full sun|Balcony', ['name', 'new', 'gardenId']],
  ['Name|Origin|Source|Form|Style\nA|B|C|D|E', ['name', 'new', 'source', 'new', 'style']],
  ['Name|Pot L|Pot D\nElm|3|20', ['name', 'new', 'new']],
  ['Name|Pot, l\nElm|3', ['name', 'new']],
  ['Name|Pot L|Pot B|Pot H\nElm|20|15|5', ['name', 'potLengthCm', 'new', 'potDepthCm']],
  ['Name|Pot L (cm)\nElm|20', ['name', 'potLengthCm']],
  ['Name|Pot W|Pot D|Pot H\nElm|20|15|5', ['name', 'potWidthCm', 'new', 'potDepthCm']],
  ['Name|Pot depth|Pot height\nElm|15|5', ['name', 'new', 'potDepthCm']],
  ['Tree|Name\nJuniper 1|Dragon\nJuniper 2|', ['name', 'new']],
  ['Name|Nickname\nJuniper|Dragon\nJuniper|Cloud', ['new', 'name']],
  ['Name|Botanical name|Species\nA|Ulmus|Elm', ['name', 'species', 'new']],
  ['Jméno|Výška\nA|3', ['name', 'new']],
  ['1|Juniper|30\n2|Pine|40', ['new', 'name', 'new']],
  [`Name|Diary\nA|${'word '.repeat(50)}`, ['name', 'story']],
] as const)('the columns of %j are guessed', ([rows, roles]) => {
  expect(world.guess(rows)).toEqual({ kind: 'trees', roles });
});

test.for(['Date|Tree|Name\n2020-05-01|Juniper|Dragon', 'Date|Name|Tree\n2020-05-01|Ann|Dragon'])(
  'the tree of the log %j is in the column that names one',
  (rows) => {
    world.addTree('Dragon');
    expect(world.guess(rows).roles).toEqual(['date', 'notes', 'tree']);
  },
);

test('a sheet with no header keeps its first row, and a row of units is no tree', async () => {
  await world.import('Juniper\nPine');
  await world.import('Name|Height\n|mm\nElm|300');
  await world.import('Name|Price\n|$\nYew|30');
  expect(world.names('bonsai')).toEqual(['Juniper', 'Pine', 'Elm', 'Yew']);
  expect(world.rows('properties')).toMatchObject([{ name: 'Price', unit: '$' }]);
  expect(world.named('Elm').heightCm).toBe(30);
});

test.for([
  'Name|Species|Pot||\n||Length|Width|Height',
  'Name|Species|Pot||\n||Length|Width|Height\n||cm|cm|cm',
  'Tree||Pot||\nName|Species|Length|Width|Height',
  'Name|Species|Pot\n||L|W|H',
  'Name|Species|Pot size (cm)\n||Length|Width|Depth',
  'Name|Species|Pot (cm)\n||Length|Width|Height',
  'My trees\nName|Species|Pot\n||Length|Width|Height',
])('the header %j is read as one', async (header) => {
  await world.import(`${header}\nElm|Ulmus|20|15|5`);
  expect(world.rows('bonsai')).toMatchObject([
    {
      name: 'Elm',
      species: 'Ulmus',
      potLengthCm: 20,
      potWidthCm: 15,
      potDepthCm: 5,
      heightCm: null,
    },
  ]);
});

test('the unit of a group holds for each column under it', async () => {
  await world.import('Name|Species|Size (mm)|\n||Height|Trunk\nAsh|Fraxinus|300|20');
  await world.import('||Size in mm|\nName|Species|Height|Trunk\nElm|Ulmus|300|20');
  expect(world.rows('bonsai')).toMatchObject(Array(2).fill({ heightCm: 30, trunkWidthCm: 2 }));
});

test('a first tree is no second line of the header, though its place could head a column', async () => {
  await world.import('Name||Notes\nPine|Bench|\nElm|Shed|Old');
  expect(world.names('bonsai')).toEqual(['Pine', 'Elm']);
});

test.for([
  ['|Bonsai M. Weber\nNr|Name|Art|Höhe|Stamm', 'Nr|Name|Art|Höhe|Stamm'],
  ['|Collection de M. Dupont\n|Nom|Espèce|Hauteur|Tronc', 'Column A|Nom|Espèce|Hauteur|Tronc'],
  ['Weber, M.\nName|Height|Trunk|Pot', 'Name|Height|Trunk|Pot'],
  ['|Size (mm)\nName|Height|Trunk|Top(cm)', 'Name|Height (mm)|Trunk (mm)|Top(cm)'],
  ['Bonsai list MM\nName|Height|Trunk|Pot', 'Name|Height|Trunk|Pot'],
  ['|Bonsai bis 1 Meter\nName|Art|Höhe|Stamm', 'Name|Art|Höhe|Stamm'],
  ['Name|Species|Size (in)\n||Height|Width', 'Name|Species|Height (in)|Width'],
  ['||Potted in\nName|Species|Pot|Soil|Pot length', 'Name|Species|Pot|Soil|Pot length'],
  [
    '|Size mm\nName|Height|Trunk|Price|Weight (kg)',
    'Name|Height (mm)|Trunk (mm)|Price|Weight (kg)',
  ],
  ['|Size (in)\nName|Height|Trunk (mm)|Price', 'Name|Height (in)|Trunk (mm)|Price'],
  ['Name|Species|Height|\n||Tree|Pot', 'Name|Species|Height Tree|Pot Height'],
  [
    'Name|Height||Pot\n|Current|Target|Length|Width',
    'Name|Height Current|Target|Pot Length|Pot Width',
  ],
  [
    'Name|Height|Weight|Pot\n|(cm)|kg|Length|Width',
    'Name|Height (cm)|Weight (kg)|Pot Length|Pot Width',
  ],
])('the rows %j give the headers %s', ([rows, headers]) => {
  expect(findTable(sheetOf(`${rows}\nElm|1|2|3`)).headers.join('|')).toBe(headers);
});

test.for(['Maße (in mm)', 'mm', 'Size/mm', 'Size (mm) 2024', 'Размеры, мм.', '尺寸/毫米'])(
  'the group %j is in millimetres',
  async (group) => {
    await world.import(`Name|Species|${group}|\n||Height|Trunk\nElm|Ulmus|300|20`);
    expect(world.rows('bonsai')).toMatchObject([{ heightCm: 30, trunkWidthCm: 2 }]);
  },
);
