// Registers fonts in a page. expo-font declares no weight, so Firefox and Safari add synthetic bold to a bold face.

/** Each family name contains its weight, as in `Inter_700Bold`. A font that fails to load leaves the fallback font. */
export function registerFontFaces(urlsByFamily: Record<string, string>): void {
  for (const [family, url] of Object.entries(urlsByFamily)) {
    const face = new FontFace(family, `url(${JSON.stringify(url)})`, { weight: /\d00/.exec(family)?.[0] });
    document.fonts.add(face);
    face.load().catch(() => undefined);
  }
}
