// Plain JavaScript, since Node starts this file by itself, with no compiler in between.
import { parentPort, workerData } from "node:worker_threads";
import startLibheif from "libheif-js/libheif-wasm/libheif.js";

const { decoder, file, size, channels, step } = workerData;

/** Averages each square of `step` pixels a side, straight from the decoder's memory, so no full-size copy is made. */
function shrunk({ data, stride, width: fullWidth, height: fullHeight }) {
  const [width, height] = [fullWidth, fullHeight].map((side) => Math.ceil(side / step));
  const pixels = new Uint8ClampedArray(width * height * channels);
  for (let y = 0, to = 0; y < height; y++) {
    const rows = Math.min(step, fullHeight - y * step);
    for (let x = 0; x < width; x++) {
      const columns = Math.min(step, fullWidth - x * step);
      for (let channel = 0; channel < channels; channel++) {
        const corner = y * step * stride + x * step * channels + channel;
        let sum = 0;
        for (let row = 0; row < rows; row++) {
          for (let column = 0; column < columns; column++) sum += data[corner + row * stride + column * channels];
        }
        pixels[to++] = sum / (rows * columns);
      }
    }
  }
  return { pixels, width, height };
}

const libheif = startLibheif({
  instantiateWasm: (imports, ready) => ready(new WebAssembly.Instance(decoder, imports), decoder),
});
// A file may hold several images, and only the size of the primary one has been checked.
const { handle } = new libheif.HeifDecoder()
  .decode(file)
  .find((image) => image.is_primary() && image.get_width() * image.get_height() === size.width * size.height);
const layout = libheif.heif_chroma[channels === 4 ? "heif_chroma_interleaved_RGBA" : "heif_chroma_interleaved_RGB"];
const decoded = await libheif.heif_js_decode_image2(handle, libheif.heif_colorspace.heif_colorspace_RGB, layout);
// A tile that is missing or damaged is only a warning, and leaves a hole in the picture.
if (libheif._heif_image_get_decoding_warnings(decoded.image.$$.ptr, 0, 0, 0) > 0) throw new Error("A tile is lost.");
const result = shrunk(decoded.channels[0]);
parentPort.postMessage(result, [result.pixels.buffer]);
