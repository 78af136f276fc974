// An ESLint rule. `import-x/no-cycle` finds circles of files, and this finds circles of folders.
import { readFileSync } from 'node:fs';
import { dirname, join, relative, resolve, sep } from 'node:path';
import { globSync } from 'tinyglobby';
import ts from 'typescript';

const SOURCE = resolve(import.meta.dirname, '../apps/mobile/src');
const FEATURES = join(SOURCE, 'features');

function featureOf(path) {
  const [folder] = relative(FEATURES, path).split(sep);
  return folder === '..' ? undefined : folder;
}

function importedFeature(file, name) {
  if (name.startsWith('@/')) return featureOf(join(SOURCE, name.slice(2)));
  return name.startsWith('.') ? featureOf(resolve(dirname(file), name)) : undefined;
}

/** For each feature, the features that it imports. */
function readImports() {
  const imports = new Map();
  for (const file of globSync('*/**/*.{ts,tsx}', { cwd: FEATURES, absolute: true })) {
    const { importedFiles } = ts.preProcessFile(readFileSync(file, 'utf8'));
    const imported = importedFiles.flatMap(({ fileName }) => importedFeature(file, fileName) ?? []);
    imports.set(featureOf(file), new Set([...(imports.get(featureOf(file)) ?? []), ...imported]));
  }
  return imports;
}

/** The shortest chain of imports from one feature to another. */
function chainBetween(imports, start, end) {
  const chains = new Map([[start, [start]]]);
  for (const [feature, chain] of chains) {
    for (const next of imports.get(feature) ?? []) {
      if (!chains.has(next)) chains.set(next, [...chain, next]);
    }
  }
  return chains.get(end);
}

let imports;

export const noFeatureCycle = {
  meta: { messages: { cycle: 'Features import each other in a circle: {{chain}}.' } },
  create(context) {
    const own = featureOf(context.filename);
    imports ??= readImports();
    const check = ({ source }) => {
      const other = source && importedFeature(context.filename, source.value);
      const chain = other && other !== own && chainBetween(imports, other, own);
      if (!chain) return;
      const data = { chain: [own, ...chain].join(' → ') };
      context.report({ node: source, messageId: 'cycle', data });
    };
    return { ImportDeclaration: check, ExportNamedDeclaration: check, ExportAllDeclaration: check };
  },
};
