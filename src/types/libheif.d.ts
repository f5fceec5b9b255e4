// The part of libheif-js that the HEIC worker uses. The package declares only its low-level bindings.
declare module 'libheif-js/wasm-bundle' {
  interface HeifImage {
    is_primary(): boolean;
    get_width(): number;
    get_height(): number;
    display(target: ImageData, onResult: (result: ImageData | null) => void): void;
  }
  const libheif: { HeifDecoder: new () => { decode(bytes: Uint8Array): HeifImage[] } };
  export default libheif;
}
