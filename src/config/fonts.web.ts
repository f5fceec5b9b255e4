// The desktop app's fonts by family name. scripts/webFonts.ts builds the files.
import { getGeneratedFileUrl } from './generatedFiles';

const FAMILY_NAMES = ['Inter_400Regular', 'Inter_600SemiBold', 'Inter_700Bold', 'ionicons'];

export const FONT_SOURCES = Object.fromEntries(
  FAMILY_NAMES.map((name) => [name, getGeneratedFileUrl(`${name}.woff2`)]),
);
