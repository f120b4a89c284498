// The package's own wrappers take no options, so this calls libheif's C interface. The numbers are from its headers.
import startLibheif from "libheif-js/libheif-wasm/libheif.js";
import { cropped, mirrored, sizeOf, turned, wholeFrame } from "./framing.js";

/** @import { MainModule } from "libheif-js/libheif-wasm/libheif.js" */
/** @import { PixelSize } from "@complaint-tracker/contract" */
/** @import { ColourCoding } from "./colours" */
/** @import { Frame } from "./framing.js" */
/** @import { Plane } from "./shrinkPlanes.js" */

/** @typedef {MainModule & { error: number, out: number }} Libheif With the addresses that a call writes to. */
/** @typedef {{ context: number, handle: number }} Primary */

const CHANNELS = { luma: 0, blueChroma: 1, redChroma: 2, red: 3, green: 4, blue: 5, alpha: 6 };
const AS_STORED = 99;
const MIRROR_ACROSS = 1;
const OPTION_OFFSETS = { skipTransformations: 1, strictDecoding: 21, keepColourCoding: 69 };
const CODING_OFFSETS = { primaries: 4, matrix: 12, isFullRange: 16 };
const ERROR_BYTES = 12;
/** Room for a list of transformations. A file has three at most. */
const OUT_WORDS = 16;

/** @type {ColourCoding} */
const RGB_CODING = { matrix: 0, primaries: 1, isFullRange: true };
/** @type {ColourCoding} */
const UNSTATED_CODING = { matrix: 6, primaries: 1, isFullRange: true };

/** @type {(decoder: object) => Libheif} Takes the compiled WebAssembly. */
export function startDecoder(decoder) {
  const libheif = startLibheif({
    /** @type {(imports: object, ready: (instance: object, module: object) => void) => void} */
    instantiateWasm: (imports, ready) => ready(new WebAssembly.Instance(decoder, imports), decoder),
  });
  return Object.assign(libheif, { error: libheif._malloc(ERROR_BYTES), out: libheif._malloc(OUT_WORDS * 4) });
}

/** @type {(libheif: Libheif, address: number) => number} */
const wordAt = ({ HEAPU32 }, address) => HEAPU32[address / 4];

/** @type {(libheif: Libheif, count: number) => number[]} */
const lastList = ({ HEAPU32, out }, count) => [...HEAPU32.subarray(out / 4, out / 4 + count)];

/** @type {(libheif: Libheif) => number} */
function lastResult(libheif) {
  if (wordAt(libheif, libheif.error) !== 0) throw new Error(`libheif gave error ${wordAt(libheif, libheif.error)}.`);
  return wordAt(libheif, libheif.out);
}

/** @type {(libheif: Libheif, file: Uint8Array) => Primary} */
function openPrimary(libheif, file) {
  const [context, bytes] = [libheif._heif_context_alloc(), libheif._malloc(file.length)];
  libheif.HEAPU8.set(file, bytes);
  libheif._heif_context_read_from_memory_without_copy(libheif.error, context, bytes, file.length, 0);
  lastResult(libheif);
  libheif._heif_context_get_primary_image_handle(libheif.error, context, libheif.out);
  return { context, handle: lastResult(libheif) };
}

/**
 * How the file says to crop, turn and mirror the image, in order.
 * @type {(libheif: Libheif, primary: Primary) => ((frame: Frame) => Frame)[]}
 */
function transformationsOf(libheif, { context, handle }) {
  const { out } = libheif;
  const item = libheif._heif_image_handle_get_item_id(handle);
  const count = libheif._heif_item_get_transformation_properties(context, item, out, OUT_WORDS);
  return lastList(libheif, count).map((id) => (frame) => {
    const degrees = libheif._heif_item_get_property_transform_rotation_ccw(context, item, id);
    if (degrees >= 0) return turned(frame, degrees);
    const direction = libheif._heif_item_get_property_transform_mirror(context, item, id);
    if (direction >= 0) return mirrored(frame, direction === MIRROR_ACROSS ? "across" : "down");
    const { width, height } = sizeOf(frame);
    libheif._heif_item_get_property_transform_crop_borders(
      context,
      item,
      id,
      width,
      height,
      out,
      out + 4,
      out + 8,
      out + 12,
    );
    return cropped(frame, lastList(libheif, 4));
  });
}

/** @type {(libheif: Libheif, primary: Primary, skipTransformations: boolean) => number} */
function decodeAsStored(libheif, { handle }, skipTransformations) {
  const options = libheif._heif_decoding_options_alloc();
  libheif.HEAPU8[options + OPTION_OFFSETS.skipTransformations] = Number(skipTransformations);
  // Otherwise a tile that is missing or damaged leaves a hole in the picture.
  libheif.HEAPU8[options + OPTION_OFFSETS.strictDecoding] = 1;
  libheif.HEAPU8[options + OPTION_OFFSETS.keepColourCoding] = 1;
  libheif._heif_decode_image(libheif.error, handle, libheif.out, AS_STORED, AS_STORED, options);
  return lastResult(libheif);
}

/** @type {(libheif: Libheif, image: number) => ColourCoding} */
function codingOf(libheif, image) {
  if (!libheif._heif_image_has_channel(image, CHANNELS.luma)) return RGB_CODING;
  libheif._heif_image_get_nclx_color_profile(libheif.error, image, libheif.out);
  if (wordAt(libheif, libheif.error) !== 0) return UNSTATED_CODING;
  const profile = lastResult(libheif);
  return {
    matrix: wordAt(libheif, profile + CODING_OFFSETS.matrix),
    primaries: wordAt(libheif, profile + CODING_OFFSETS.primaries),
    isFullRange: libheif.HEAPU8[profile + CODING_OFFSETS.isFullRange] !== 0,
  };
}

/** @type {(libheif: Libheif, image: number, size: PixelSize) => Plane[]} */
function planesOf(libheif, image, size) {
  const { luma, blueChroma, redChroma, red, green, blue, alpha } = CHANNELS;
  return [luma, blueChroma, redChroma, green, blue, red, alpha]
    .filter((channel) => libheif._heif_image_has_channel(image, channel))
    .map((channel) => {
      const address = libheif._heif_image_get_plane_readonly2(image, channel, libheif.out);
      const bits = libheif._heif_image_get_bits_per_pixel_range(image, channel);
      const Samples = bits > 8 ? Uint16Array : Uint8Array;
      const width = libheif._heif_image_get_width(image, channel);
      const height = libheif._heif_image_get_height(image, channel);
      return {
        samples: new Samples(libheif.HEAPU8.buffer, address),
        stride: wordAt(libheif, libheif.out) / Samples.BYTES_PER_ELEMENT,
        scale: { width: width < size.width ? 0.5 : 1, height: height < size.height ? 0.5 : 1 },
        width,
        height,
        bits,
      };
    });
}

/**
 * Decodes the primary image to the planes that it is stored in: luma, any two chromas and any alpha. libheif would take
 * up to five times their memory to turn them and make them RGB. They lie in the decoder's own memory.
 * @type {(libheif: Libheif, file: Uint8Array) => { planes: Plane[], frame: Frame, coding: ColourCoding }}
 */
export function decodePlanes(libheif, file) {
  const primary = openPrimary(libheif, file);
  const transformations = transformationsOf(libheif, primary);
  // With none of its own, the image may be made of others that have some.
  const image = decodeAsStored(libheif, primary, transformations.length > 0);
  const size = {
    width: libheif._heif_image_get_primary_width(image),
    height: libheif._heif_image_get_primary_height(image),
  };
  return {
    frame: transformations.reduce((frame, transform) => transform(frame), wholeFrame(size)),
    coding: codingOf(libheif, image),
    // Last, since a call that makes the memory grow would detach these views of it.
    planes: planesOf(libheif, image, size),
  };
}
