// Builds the desktop app's fonts as WOFF2 subsets: Inter for Latin scripts, and the icons that the source names.
import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { range } from 'es-toolkit/math';
import subsetFont from 'subset-font';
import { PROJECT_ROOT } from './processes';

const ICON_DIRECTORY = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const INTER_WEIGHTS = ['400Regular', '600SemiBold', '700Bold'];
/** Latin with its extensions and combining marks, punctuation and currency signs. Other text uses the system's fonts. */
const INTER_CODE_POINTS = [
  ...range(0x20, 0x180),
  ...[0x1a0, 0x1a1, 0x1af, 0x1b0, 0x218, 0x219, 0x21a, 0x21b, 0x2122, 0x2212],
  ...range(0x300, 0x329),
  ...range(0x1ea0, 0x1efa),
  ...range(0x2000, 0x2045),
  ...range(0x20a0, 0x20c0),
];
/** The features that browsers apply by default, and tabular figures. Inter's alternate glyphs are a third of its size. */
const SUBSET_OPTIONS = {
  targetFormat: 'woff2',
  keepFeatures: ['calt', 'ccmp', 'kern', 'locl', 'mark', 'mkmk', 'tnum'],
} as const;

/** A name in quotes also selects its outline variant, which components derive from it. */
async function listIconCodePoints(includesUnusedIcons: boolean): Promise<number[]> {
  const glyphMap: Record<string, number> = JSON.parse(
    await readFile(require.resolve(`${ICON_DIRECTORY}/glyphmaps/Ionicons.json`), 'utf8'),
  );
  const sourceDirectory = path.join(PROJECT_ROOT, 'src');
  const fileNames = (await readdir(sourceDirectory, { recursive: true })).filter((name) => /\.tsx?$/.test(name));
  const sources = await Promise.all(fileNames.map((name) => readFile(path.join(sourceDirectory, name), 'utf8')));
  const literals = new Set(sources.join().match(/(?<=['"])[a-z\d-]+(?=['"])/g));
  return Object.entries(glyphMap).flatMap(([name, codePoint]) =>
    includesUnusedIcons || literals.has(name) || literals.has(name.replace(/-outline$/, '')) ? codePoint : [],
  );
}

/** src/config/fonts.web.ts has the URLs. In development, `includesUnusedIcons` lets a new icon appear without a restart. */
export async function buildWebFonts(outputDirectory: string, { includesUnusedIcons = false } = {}): Promise<void> {
  async function writeSubset(name: string, moduleName: string, codePoints: number[]): Promise<void> {
    const font = await readFile(require.resolve(moduleName));
    const subset = await subsetFont(font, String.fromCodePoint(...codePoints), SUBSET_OPTIONS);
    await writeFile(path.join(outputDirectory, `${name}.woff2`), subset);
  }

  await mkdir(outputDirectory, { recursive: true });
  for (const weight of INTER_WEIGHTS)
    await writeSubset(`Inter_${weight}`, `@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`, INTER_CODE_POINTS);
  await writeSubset('ionicons', `${ICON_DIRECTORY}/Fonts/Ionicons.ttf`, await listIconCodePoints(includesUnusedIcons));
}
