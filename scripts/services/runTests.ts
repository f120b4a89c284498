/** Runs the server suite on a real PostgreSQL and a real S3 server. Its arguments go to vitest. */
import { spawn } from "node:child_process";
import { once } from "node:events";
import { startPostgres } from "./postgres";
import { startSeaweed } from "./seaweed";

const interrupted = new AbortController();
for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) process.on(signal, () => interrupted.abort());

const starts = [startPostgres(), startSeaweed()] as const;
try {
  const [{ url }, { s3 }] = await Promise.all(starts);
  const vitest = spawn("vitest", ["run", ...process.argv.slice(2)], {
    stdio: "inherit",
    signal: interrupted.signal,
    env: {
      ...process.env,
      TEST_DATABASE_URL: url,
      TEST_S3_ENDPOINT: s3.endpoint,
      TEST_S3_BUCKET: s3.bucket,
      TEST_S3_REGION: s3.region,
      TEST_S3_ACCESS_KEY_ID: s3.accessKeyId,
      TEST_S3_SECRET_ACCESS_KEY: s3.secretAccessKey,
    },
  });
  const [exitCode] = (await once(vitest, "exit")) as [number | null];
  process.exitCode = exitCode ?? 1;
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
} finally {
  await Promise.allSettled(starts.map(async (start) => (await start).close()));
}
