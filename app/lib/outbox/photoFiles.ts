/** A photo as the camera or the library hands it over. `label` names it to the user; browsers also give the `blob`. */
export type PickedPhoto = { uri: string; label: string; blob?: Blob };

export type PhotoFault = "unreadable" | "too_large" | "disk_full" | "missing";

export class PhotoFailure extends Error {
  constructor(
    readonly fault: PhotoFault,
    options?: ErrorOptions,
  ) {
    super(`The photo cannot be used: ${fault}`, options);
  }
}

/** `compress` cannot open this kind of photo yet, since its decoder is still to be downloaded. */
export class DecoderNotLoaded extends Error {}

/** What FormData takes as a file: a Blob in a browser, a reference on a phone. */
export type FormPart = Blob | { uri: string; name: string; type: string };

/**
 * The app's own folder of one address's photos. Files go by name alone, since the folder's path can change.
 * `adopt` and `compress` reject with a PhotoFailure where they know the cause; any other error reads as "unreadable".
 */
export type PhotoFiles = {
  /** Takes a picked file into the folder, unchanged. */
  adopt: (picked: PickedPhoto, name: string) => Promise<void>;
  /** Writes `original` as the JPEG to send, over whatever an interrupted try left under `name`. Keeps `original`. */
  compress: (original: string, name: string) => Promise<void>;
  /** In bytes, or null when there is no such file. */
  sizeOf: (name: string) => Promise<number | null>;
  formPart: (name: string) => Promise<FormPart>;
  list: () => Promise<string[]>;
  /** Does nothing when there is no such file. */
  remove: (name: string) => Promise<void>;
};

export function faultOf(error: unknown): PhotoFault {
  return error instanceof PhotoFailure ? error.fault : "unreadable";
}
