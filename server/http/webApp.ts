import { resolve } from "node:path";
import { SCREEN_PATHS } from "@complaint-tracker/contract";
import helmet from "@fastify/helmet";
import staticFiles from "@fastify/static";
import type { FastifyInstance } from "fastify";

const HASHED_NAME = /[.-][0-9a-f]{32}(@\dx)?\.\w+(\.br|\.gz)?$/;

const POLICY = {
  "default-src": ["'none'"],
  // The HEIC decoder is WebAssembly.
  "script-src": ["'self'", "'wasm-unsafe-eval'"],
  "worker-src": ["'self'"],
  // react-native-web and expo-font write style elements at run time.
  "style-src": ["'self'", "'unsafe-inline'"],
  "img-src": ["'self'", "blob:", "data:"],
  "font-src": ["'self'"],
  "connect-src": ["'self'", "blob:"],
  "base-uri": ["'none'"],
  "form-action": ["'none'"],
  "frame-ancestors": ["'none'"],
};

/** Serves the web build, with its page at each screen's path. `scope` must hold no other routes. */
export async function serveWebApp(scope: FastifyInstance, webRoot: string, publicUrl: string): Promise<void> {
  scope.addHook("onRoute", (route) => {
    route.config = { ...route.config, access: "open" };
    route.schema = { hide: true };
  });
  const isSecure = publicUrl.startsWith("https:");
  await scope.register(helmet, {
    contentSecurityPolicy: { useDefaults: false, directives: POLICY },
    frameguard: { action: "deny" },
    // Browsers complain of these three on a plain-HTTP address.
    strictTransportSecurity: isSecure && { includeSubDomains: false },
    crossOriginOpenerPolicy: isSecure,
    originAgentCluster: isSecure,
  });
  await scope.register(staticFiles, {
    root: resolve(webRoot),
    wildcard: false,
    index: false,
    globIgnore: ["**/*.{br,gz}"],
    preCompressed: true,
    acceptRanges: false,
    setHeaders: (reply, path) =>
      reply.header("cache-control", HASHED_NAME.test(path) ? "public, max-age=31536000, immutable" : "no-cache"),
  });
  for (const path of Object.values(SCREEN_PATHS)) scope.get(path, (_request, reply) => reply.sendFile("index.html"));
}
