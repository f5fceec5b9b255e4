// Registers fonts in a page. expo-font declares no weight, so Firefox and Safari add synthetic bold to a bold face.

/** A text family's name contains its weight, as in `Inter_700Bold`. Text uses the fallback font until its own has loaded. */
export function registerFontFaces(urlsByFamily: Record<string, string>): void {
  for (const [family, url] of Object.entries(urlsByFamily)) {
    const weight = /\d00/.exec(family)?.[0];
    const face = new FontFace(family, `url(${JSON.stringify(url)})`, weight ? { weight, display: 'swap' } : {});
    document.fonts.add(face);
    face.load().catch(() => undefined);
  }
}
