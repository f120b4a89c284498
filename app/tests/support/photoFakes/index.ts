import { resetBitmaps } from "./bitmaps";
import { resetDisk } from "./fileSystem";
import { Image } from "./image";
import { resetPicker } from "./picker";

export { listFakeFiles, readFakeFile } from "./fileSystem";

// Loaded by Node itself: they are native code and WebAssembly, which jest's module system has no need to see.
jest.mock("sharp", () => process.getBuiltinModule("module").createRequire(__filename)("sharp"));
jest.mock("heic-decode", () => process.getBuiltinModule("module").createRequire(__filename)("heic-decode"));

jest.mock("expo-file-system", () => jest.requireActual("./fileSystem"));
jest.mock("expo-image", () => jest.requireActual("./image"));
jest.mock("expo-image-manipulator", () => jest.requireActual("./manipulator"));
jest.mock("expo-image-picker", () => jest.requireActual("./picker"));

export function resetPhotoFakes() {
  resetDisk();
  resetPicker();
  resetBitmaps();
  Image.clearMemoryCache.mockClear();
  Image.clearDiskCache.mockClear();
}
