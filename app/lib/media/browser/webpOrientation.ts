const ORIENTATION_TAG = 0x0112;

/** The orientation in an EXIF block's first directory. Some writers put "Exif" and two zeros before the block. */
function orientationIn(exif: ArrayBuffer): number {
  const tiff = new DataView(exif, new Uint8Array(exif)[0] === "E".charCodeAt(0) ? 6 : 0);
  const littleEndian = tiff.getUint8(0) === "I".charCodeAt(0);
  const directory = tiff.getUint32(4, littleEndian);
  for (let index = 0; index < tiff.getUint16(directory, littleEndian); index++) {
    const entry = directory + 2 + 12 * index;
    if (tiff.getUint16(entry, littleEndian) === ORIENTATION_TAG) return tiff.getUint16(entry + 8, littleEndian);
  }
  return 1;
}

/**
 * Chromium ignores the EXIF orientation of a WebP. This gives that orientation, and the file with its EXIF chunk
 * renamed, so that no other browser turns it a second time. Any other file is left for the browser to turn.
 */
export async function takeWebpOrientation(file: Blob): Promise<{ file: Blob; orientation: number }> {
  if ((await file.slice(8, 16).text()) !== "WEBPVP8X") return { file, orientation: 1 };
  const bytes = await file.arrayBuffer();
  const view = new DataView(bytes);
  for (let at = 12; at + 8 <= bytes.byteLength;) {
    const length = view.getUint32(at + 4, true);
    if (new TextDecoder().decode(bytes.slice(at, at + 4)) === "EXIF") {
      try {
        const orientation = orientationIn(bytes.slice(at + 8, at + 8 + length));
        return { file: new Blob([file.slice(0, at), "JUNK", file.slice(at + 4)]), orientation };
      } catch {
        // Damaged tags do not spoil the picture.
        break;
      }
    }
    at += 8 + length + (length % 2);
  }
  return { file, orientation: 1 };
}
