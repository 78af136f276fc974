// Cuts the app's fonts down to Latin, since one whole weight of Noto JP is 5 to 8 MB.
import { existsSync } from 'node:fs';
import { copyFile, mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import subsetFont from 'subset-font';

const APP = join(__dirname, '..');
const FOLDER = join(APP, 'assets/fonts');
const LICENCES = join(APP, 'public/licences');

// A font's own fields for its licence and that licence's address, which so ship in every build.
const KEPT = { targetFormat: 'sfnt' as const, preserveNameIds: [13, 14] };

const FONTS = [
  ['@expo-google-fonts/noto-serif-jp', 'NotoSerifJP', '500Medium'],
  ['@expo-google-fonts/noto-sans-jp', 'NotoSansJP', '400Regular'],
  ['@expo-google-fonts/noto-sans-jp', 'NotoSansJP', '500Medium'],
  ['@expo-google-fonts/inter', 'Inter', '400Regular'],
] as const;

const span = (first: number, last: number): string =>
  String.fromCodePoint(...Array.from({ length: last - first + 1 }, (_, index) => first + index));

// Curly quotes, the ellipsis and × are left to the system, as Noto JP draws them a full em wide.
const CHARACTERS = span(0x20, 0x17f).replace('×', '') + span(0x1ea0, 0x1ef9) + '–→€';

async function main(): Promise<void> {
  for (const folder of [FOLDER, LICENCES]) await mkdir(folder, { recursive: true });
  for (const [source, family, weight] of FONTS) {
    const file = `${family}_${weight}.ttf`;
    const from = join(APP, 'node_modules', source);
    await copyFile(join(from, 'LICENSE_FONT'), join(LICENCES, `${family}.txt`));
    if (existsSync(join(FOLDER, file))) continue;
    const whole = await readFile(join(from, weight, file));
    await writeFile(join(FOLDER, file), await subsetFont(whole, CHARACTERS, KEPT));
  }
}

void main();
