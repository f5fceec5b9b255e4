// A dedicated worker that decodes one HEIC photo, for browsers that cannot. It is loaded only when one is picked.
import libheif from 'libheif-js/wasm-bundle';

async function decodePrimaryImage(content: Blob): Promise<ImageBitmap> {
  const images = new libheif.HeifDecoder().decode(new Uint8Array(await content.arrayBuffer()));
  const image = images.find((candidate) => candidate.is_primary()) ?? images[0];
  if (!image) throw new Error('The file has no image');
  const pixels = new ImageData(image.get_width(), image.get_height());
  if (!(await new Promise((resolve) => image.display(pixels, resolve)))) throw new Error('The image is invalid');
  return createImageBitmap(pixels);
}

self.onmessage = ({ data }: MessageEvent<Blob>) =>
  decodePrimaryImage(data).then(
    (bitmap) => self.postMessage(bitmap, { transfer: [bitmap] }),
    (error: unknown) => self.postMessage(String(error)),
  );
