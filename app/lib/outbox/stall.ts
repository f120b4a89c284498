import type { Clock } from "./parts";

const SILENCE_MS = 30_000;
/** Two uploads that share 64 kbit/s, the speed of a throttled subscription. */
const SLOWEST_BYTES_PER_MS = 4;
const LARGEST_BUFFER_BYTES = 2 * 1024 * 1024;
const MOST_DOUBLINGS = 2;

export class Stall extends Error {}

type Watch = { clock: Clock; signal: AbortSignal; earlierStalls: number };

/**
 * Runs a request, and aborts it with a Stall when it has stopped moving.
 *
 * Progress counts bytes handed to the socket, whose buffers can hold a whole photo. A slow link then reports 100% at
 * once and nothing for minutes, so the silence allowed grows with the bytes that may still be draining. It doubles
 * after a stall, for links slower still.
 */
export async function unlessStalled<Result>(
  { clock, signal, earlierStalls }: Watch,
  request: (signal: AbortSignal, moved: (bytesSent: number) => void) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  let callOff = (): void => {};
  let settled = false;
  const moved = (bytesSent: number): void => {
    callOff();
    const drainMs = Math.min(bytesSent, LARGEST_BUFFER_BYTES) / SLOWEST_BYTES_PER_MS;
    if (!settled) callOff = clock.after(SILENCE_MS + drainMs * 2 ** Math.min(earlierStalls, MOST_DOUBLINGS), abort);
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
