// expo-image-manipulator. Like the real one it enlarges, stretches, and turns transparency black in a JPEG.
import { randomUUID } from "node:crypto";
import { native } from "../process";
import { bitmaps, decode, fromPixels, SharedObject, toPixels } from "./bitmaps";
import { writeCacheFile } from "./fileSystem";

export const SaveFormat = { JPEG: "jpeg", PNG: "png", WEBP: "webp" };

class Rendered extends SharedObject {
  constructor(pixels) {
    super();
    Object.assign(this, { pixels, width: pixels.info.width, height: pixels.info.height });
  }
  saveAsync({ format = SaveFormat.JPEG, compress = 1 } = {}) {
    return native(async () => {
      this.demandHeld();
      const image = fromPixels(this.pixels).toFormat(format, { quality: compress * 100 });
      const bytes = Buffer.concat([await image.toBuffer()], bitmaps.savedBytes);
      const uri = writeCacheFile("ImageManipulator", `${randomUUID()}.${format}`, bytes);
      return { uri, width: this.width, height: this.height };
    });
  }
}

class Context extends SharedObject {
  constructor(source) {
    super();
    source.demandHeld?.();
    this.load = async () => source.pixels ?? decode(source);
  }
  resize({ width, height }) {
    const before = this.load;
    this.load = async () => toPixels(fromPixels(await before()).resize(width, height, { fit: "fill" }));
    return this;
  }
  renderAsync() {
    return native(async () => {
      this.demandHeld();
      return new Rendered(await this.load());
    });
  }
}

export const ImageManipulator = { manipulate: (source) => new Context(source) };
