import { problemSchema, SERVER_MARK_HEADER } from "@complaint-tracker/contract";
import {
  create,
  isAxiosError,
  isCancel,
  type AxiosInstance,
  type AxiosResponse,
  type CreateAxiosDefaults,
} from "axios";
import { asFailure, RequestFailure } from "./failure";

/** Longer than the server waits for the mail server. An upload sets its own. */
const PATIENCE_MS = 20_000;

export type ServerLink = Pick<CreateAxiosDefaults, "baseURL" | "adapter"> & {
  /** Told after each request whether our server answered it. */
  onContact?: (answered: boolean) => void;
};

/** One session's access tokens. Each call rejects with a `RequestFailure`. */
export type TokenSource = {
  accessToken: () => Promise<string>;
  /** The token to use in place of one that the server answered with 401. */
  tokenAfter: (refused: string) => Promise<string>;
  /** Throws once the session has ended. */
  ensureOpen: () => void;
};

const BEARER = "Bearer ";

function isOurs(response: AxiosResponse): boolean {
  return response.headers[SERVER_MARK_HEADER] !== undefined;
}

function failureOfAnswer(response: AxiosResponse): RequestFailure {
  const { status } = response;
  if (!isOurs(response)) return new RequestFailure(status === 413 ? "refused" : "unreachable", { status });
  const problem = problemSchema.safeParse(response.data).data;
  return new RequestFailure(status >= 500 || status === 408 || status === 429 ? "busy" : "refused", {
    status,
    problem,
  });
}

/** A client that resolves with every answer, whoever gave it, so that the interceptors can judge them. */
function bareClient({ onContact, ...link }: ServerLink): AxiosInstance {
  const http = create({ ...link, timeout: PATIENCE_MS, validateStatus: null, allowAbsoluteUrls: false });
  http.interceptors.response.use(
    (response) => {
      onContact?.(isOurs(response));
      return response;
    },
    (error: unknown) => {
      if (isCancel(error)) throw new RequestFailure("cancelled");
      if (!isAxiosError(error)) throw asFailure(error);
      onContact?.(false);
      throw new RequestFailure(error.code === "ECONNABORTED" || error.code === "ETIMEDOUT" ? "busy" : "unreachable");
    },
  );
  return http;
}

function successOnly(response: AxiosResponse): AxiosResponse {
  if (isOurs(response) && response.status < 300) return response;
  throw failureOfAnswer(response);
}

/** For the routes that need no session. */
export function openClient(link: ServerLink): AxiosInstance {
  const http = bareClient(link);
  http.interceptors.response.use(successOnly);
  return http;
}

/** Sends one session's token with every request, and repeats a request once if the token had run out. */
export function sessionClient(link: ServerLink, tokens: TokenSource): AxiosInstance {
  const http = bareClient(link);
  const replay = bareClient(link);
  http.interceptors.request.use(async (config) => {
    config.headers.Authorization = BEARER + (await tokens.accessToken());
    return config;
  });
  const needsToken = (response: AxiosResponse): boolean => response.status === 401 && isOurs(response);
  http.interceptors.response.use(async (first) => {
    let response = first;
    if (needsToken(first)) {
      const { headers } = first.config;
      headers.Authorization = BEARER + (await tokens.tokenAfter(String(headers.Authorization).slice(BEARER.length)));
      response = await replay.request(first.config);
    }
    tokens.ensureOpen();
    // Only a refused refresh ends a session. The next try finds out whether this one has ended.
    if (needsToken(response)) throw new RequestFailure("busy", { status: 401 });
    return successOnly(response);
  });
  return http;
}
