import { PROBLEM_STATUS, SERVER_MARK_HEADER } from "@complaint-tracker/contract";
import { AxiosError, CanceledError } from "axios";

export const PHOTO_BYTES = 600_000;

/** The multipart body of an upload, with its parts in the order that the app gave them. */
async function encoded(form) {
  const chunks = [];
  for (const [name, value] of form) {
    const isFile = typeof value !== "string";
    chunks.push(`--part\r\nContent-Disposition: form-data; name="${name}"${isFile ? '; filename="blob"' : ""}\r\n\r\n`);
    chunks.push(isFile ? await value.arrayBuffer() : value, "\r\n");
  }
  return Buffer.concat([...chunks, "--part--\r\n"].map((chunk) => Buffer.from(chunk)));
}

/**
 * The link between a device and the backend, as an axios adapter on the virtual clock. `faultFor(request)` may give
 * - `offline`, `cut` (midway) or `lost_reply`, which drop the connection before, during and after the server's work;
 * - `hang` (at 5%) or `silence` (after the server's work), which never end;
 * - `expired_token`, after which the request's access token is refused for good;
 * - a problem code, answered as our server would, or a status, answered as a proxy would.
 */
export function virtualNetwork(clock, backend) {
  let linkFreeAt = 0;
  const expiredTokens = new Set();
  const network = {
    latencyMs: 75,
    bytesPerMs: 250,
    steps: 20,
    /** The socket takes a whole photo at once, so progress says 100% long before the bytes have left. */
    buffered: false,
    faultFor: (_request) => undefined,
    /** `{ kind, caseId, at, fault, status, aborted }` of every request so far. */
    requests: [],
    uploading: 0,
    mostUploading: 0,
    count: (kind) => network.requests.filter((request) => request.kind === kind).length,
    adapterFor,
  };

  async function answerTo(config, fault) {
    if (typeof fault === "number") return { status: fault, headers: {}, data: "<h1>Not our server</h1>" };
    const token = config.headers.Authorization;
    if (fault === "expired_token" && token) expiredTokens.add(token);
    if (fault in PROBLEM_STATUS) {
      const status = PROBLEM_STATUS[fault];
      const retryAfterSeconds = fault === "rate_limited" ? 45 : undefined;
      const data = { title: fault, status, code: fault, detail: "", retryAfterSeconds };
      return { status, headers: { [SERVER_MARK_HEADER]: "1" }, data };
    }
    const isForm = config.data instanceof FormData;
    const { status, headers, body } = await backend.call(
      config.method,
      config.url,
      isForm ? await encoded(config.data) : config.data,
      {
        "content-type": isForm ? "multipart/form-data; boundary=part" : "application/json",
        ...(token && { authorization: expiredTokens.has(token) ? "Bearer expired" : token }),
      },
    );
    return { status, headers, data: body };
  }

  /** Gives whether the whole body got through. Uploads share the link, a piece at a time. */
  async function carry(config, fault, isOver) {
    const { steps, buffered, bytesPerMs } = network;
    const report = (share) => isOver() || config.onUploadProgress({ loaded: PHOTO_BYTES * share });
    if (fault === "hang") return void report(0.05);
    if (buffered) report(1);
    for (let step = 1; step <= steps; step++) {
      if (isOver() || (fault === "cut" && step > steps / 2)) return false;
      linkFreeAt = Math.max(linkFreeAt, clock.now()) + PHOTO_BYTES / steps / bytesPerMs;
      await clock.sleep(linkFreeAt - clock.now());
      if (!buffered) report(step / steps);
    }
    return true;
  }

  /** A request that has left goes on to the server even if its app is killed, but the app hears no more. */
  function adapterFor(isAlive) {
    return (config) =>
      new Promise((resolve, reject) => {
        if (!isAlive()) return;
        const [, , caseId] = config.url.split("/");
        const request = { kind: config.url.split("/").at(-1), caseId, at: clock.now() };
        const fault = (request.fault = network.faultFor(request));
        network.requests.push(request);
        const fail = (error) => isAlive() && reject(error);
        const drop = () => fail(new AxiosError("Network Error", "ERR_NETWORK"));
        config.signal?.addEventListener("abort", () => {
          request.aborted = true;
          fail(new CanceledError());
        });
        if (config.timeout) clock.after(config.timeout, () => fail(new AxiosError("Timeout", "ECONNABORTED")));
        if (fault === "offline") return void clock.after(5, drop);

        void (async () => {
          let whole = fault !== "cut" && fault !== "hang";
          if (request.kind === "attachments") {
            network.mostUploading = Math.max(network.mostUploading, ++network.uploading);
            whole = await carry(config, fault, () => request.aborted || !isAlive());
            network.uploading--;
          }
          if (!whole) return fault === "cut" && clock.after(5, drop);
          clock.after(network.latencyMs, async () => {
            const answer = await answerTo(config, fault);
            request.status = answer.status;
            if (fault === "silence") return;
            const deliver = () => isAlive() && resolve({ ...answer, config });
            clock.after(network.latencyMs, fault === "lost_reply" ? drop : deliver);
          });
        })();
      });
  }

  return network;
}
