// The desktop app's fonts by family name. scripts/webFonts.ts builds the files.
const FAMILY_NAMES = ['Inter_400Regular', 'Inter_600SemiBold', 'Inter_700Bold', 'ionicons'];

export const FONT_SOURCES = Object.fromEntries(FAMILY_NAMES.map((name) => [name, `/fonts/${name}.woff2`]));
