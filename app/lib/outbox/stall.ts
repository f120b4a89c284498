import type { Clock } from "./parts";

const SILENCE_MS = 30_000;
/** Two uploads that share 64 kbit/s, the speed of a throttled subscription. */
const SLOWEST_BYTES_PER_MS = 4;
const LARGEST_BUFFER_BYTES = 2 * 1024 * 1024;
const MOST_DOUBLINGS = 2;

export class Stall extends Error {}

/** `link` is shared by all of an outbox's requests, and counts the times that one of them has moved. */
type Watch = { clock: Clock; link: { moves: number }; signal: AbortSignal; earlierStalls: number };

/**
 * Runs a request, and aborts it with a Stall when it has stopped moving.
 *
 * Progress counts bytes handed to the socket, whose buffers can hold a whole photo. A slow link then reports 100% at
 * once and nothing for minutes, so the silence allowed grows with the bytes that may still be draining. It doubles
 * after a stall, for links slower still. Phones and browsers open only a few connections to one server, so a request
 * that has sent nothing is taken to be waiting for one for as long as others move.
 */
export async function unlessStalled<Result>(
  { clock, link, signal, earlierStalls }: Watch,
  request: (signal: AbortSignal, moved: (bytesSent: number) => void) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  let callOff = (): void => {};
  let settled = false;
  const moved = (bytesSent: number): void => {
    callOff();
    const drainMs = Math.min(bytesSent, LARGEST_BUFFER_BYTES) / SLOWEST_BYTES_PER_MS;
    const moves = bytesSent > 0 ? ++link.moves : link.moves;
    const expire = (): void => (bytesSent === 0 && link.moves > moves ? moved(0) : abort());
    if (!settled) callOff = clock.after(SILENCE_MS + drainMs * 2 ** Math.min(earlierStalls, MOST_DOUBLINGS), expire);
  };

  if (signal.aborted) abort();
  signal.addEventListener("abort", abort);
  moved(0);
  try {
    return await request(controller.signal, moved);
  } catch (error) {
    throw controller.signal.aborted && !signal.aborted ? new Stall() : error;
  } finally {
    settled = true;
    callOff();
    signal.removeEventListener("abort", abort);
  }
}
