const RELOAD_AFTER_MS = 3000;

export type WorkerLine = {
  /** The worker's answer, or null if it could not do the job. */
  ask: <Answer>(job: unknown, transfer?: Transferable[]) => Promise<Answer | null>;
  close: () => void;
};

/** Starts a worker, which says when it is ready. With no connection its script cannot load, so that is tried again. */
export async function openWorkerLine(start: () => Worker): Promise<WorkerLine> {
  const worker = start();
  const first = await new Promise<Event>((resolve) => (worker.onmessage = worker.onerror = resolve));
  if (first instanceof ErrorEvent) throw new Error(first.message);
  if (first.type === "error") {
    await new Promise((resolve) => setTimeout(resolve, RELOAD_AFTER_MS));
    return openWorkerLine(start);
  }
  return {
    ask: (job, transfer = []) =>
      new Promise((resolve) => {
        const { port1, port2 } = new MessageChannel();
        port1.onmessage = ({ data }) => resolve(data);
        worker.onerror = () => resolve(null);
        worker.postMessage(job, [port2, ...transfer]);
      }),
    close: () => worker.terminate(),
  };
}
