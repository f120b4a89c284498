declare module "libheif-js/wasm-bundle" {
  type HeifImage = { handle: unknown; is_primary: () => boolean };
  type NativeImage = { $$: { ptr: number } };
  /** `data` is a view of the decoder's memory. */
  type Plane = { data: Uint8Array; stride: number; width: number; height: number };
  type Decoded = { image: NativeImage; channels: [Plane] } | { image?: undefined };
  const libheif: {
    HeifDecoder: new () => { decode: (bytes: Uint8Array) => HeifImage[] };
    heif_colorspace: { heif_colorspace_RGB: unknown };
    heif_chroma: { heif_chroma_interleaved_RGBA: unknown };
    heif_js_decode_image2: (handle: unknown, colourSpace: unknown, layout: unknown) => Promise<Decoded> | Decoded;
    heif_image_release: (image: NativeImage) => void;
    /** With no room for any, it gives their number. */
    _heif_image_get_decoding_warnings: (image: number, first: number, out: number, room: number) => number;
  };
  export default libheif;
}
