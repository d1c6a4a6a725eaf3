const FONT_URLS = import.meta.glob<string>('../../android/app/src/main/assets/fonts/*.ttf', {
  eager: true,
  query: '?url',
  import: 'default',
});

/** Registers the bundled fonts as Android does: the family name is the file name. */
export async function loadFonts(): Promise<void> {
  const fontFaces = Object.entries(FONT_URLS).map(
    ([filePath, url]) => new FontFace(filePath.replace(/^.*\/|\.ttf$/g, ''), `url(${url})`),
  );
  fontFaces.forEach((fontFace) => document.fonts.add(fontFace));
  await Promise.all(fontFaces.map((fontFace) => fontFace.load()));
}
