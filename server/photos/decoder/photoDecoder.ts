import pLimit from "p-limit";
import { Refusal, unavailable } from "../../http/refusal";
import type { Parts } from "../../parts";
import { startDecoderProcess, type DecoderProcess } from "./decoderProcess";
import { DECODER_MEGABYTES } from "./messages";

export type PhotoDecoder = Pick<Parts, "cleanPhoto"> & { close: () => Promise<unknown> };

export const DECODES_AT_ONCE = 2;

function tooHeavy(): Refusal {
  const advice = "Save it smaller, or as a JPEG that is not progressive.";
  return new Refusal("too_large", `The image needs over ${DECODER_MEGABYTES} MB of memory to decode. ${advice}`);
}

/**
 * Decodes uploads in a process whose memory is bounded. A file is read only when its turn comes. If the process ends,
 * each image that it held is tried again alone in a new one, so none is refused for what another took.
 */
export async function openPhotoDecoder(script: URL, log: Parts["log"]): Promise<PhotoDecoder> {
  const start = (): DecoderProcess =>
    startDecoderProcess(script, (cause) => {
      log.write(`${JSON.stringify({ level: 40, time: Date.now(), cause, msg: "The photo decoder ended" })}\n`);
    });
  let current = start();
  if (!(await current.started)) throw new Error("The photo decoder did not start.");
  let isClosed = false;
  const inTurn = pLimit(DECODES_AT_ONCE);
  // Two images that each held one turn and waited for the other would wait for ever.
  const oneRetry = pLimit(1);

  const decode: DecoderProcess["decode"] = async (file) => {
    if (isClosed) return "died";
    if (current.hasEnded()) current = start();
    return current.decode(file);
  };
  /** Takes every turn, and then a process that has held nothing else. */
  const decodeAlone = (file: AsyncIterable<Buffer>, turns = DECODES_AT_ONCE): ReturnType<typeof decode> =>
    turns > 0 ? inTurn(decodeAlone, file, turns - 1) : current.end().then(() => decode(file));

  return {
    async cleanPhoto(file) {
      const first = await inTurn(decode, file);
      const result = typeof first === "string" ? await oneRetry(decodeAlone, file) : first;
      if (result === "out of room") throw tooHeavy();
      if (result === "died") throw unavailable(new Error("The photo decoder ended."));
      return result;
    },
    close() {
      isClosed = true;
      return current.end();
    },
  };
}
