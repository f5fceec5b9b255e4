// The desktop app's fonts and backend script, which are built outside Metro. The page names their directory.

export function getGeneratedFileUrl(fileName: string): string {
  return `${document.querySelector<HTMLMetaElement>('meta[name=generated-directory]')!.content}/${fileName}`;
}
