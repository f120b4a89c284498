import { randomUUID } from "node:crypto";
import { mkdtemp, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { AwsClient } from "aws4fetch";
import { findProgram, freePort, runService, type Service } from "./service";

export type S3Access = {
  endpoint: string;
  bucket: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
};

const INSTALLED_FOLDER = fileURLToPath(new URL("../../.cache/seaweedfs/bin", import.meta.url));
const HOW_TO_INSTALL = "Install SeaweedFS: micromamba create -y -p .cache/seaweedfs -c conda-forge seaweedfs";
const PROBE_MS = 30_000;

/** Makes the bucket if it is missing, and writes to it twice: after a first write, the master warms up for 15 seconds. */
async function probeBucket({ endpoint, bucket, ...keys }: S3Access): Promise<void> {
  const client = new AwsClient({ ...keys, service: "s3", retries: 0 });
  const call = (method: string, path: string, body?: string): Promise<Response> =>
    client.fetch(`${endpoint}/${bucket}${path}`, { method, body, signal: AbortSignal.timeout(PROBE_MS) });
  if (!(await call("HEAD", "")).ok) await call("PUT", "");
  for (const body of ["first", "second"]) {
    const written = await call("PUT", "/probe", body);
    if (!written.ok) throw new Error(`A write answered ${written.status}.`);
  }
  await call("DELETE", "/probe");
}

/** A new SeaweedFS with one empty bucket, which takes only signed requests. */
export async function startSeaweed(): Promise<Service & { s3: S3Access }> {
  const program = findProgram("weed", [INSTALLED_FOLDER], HOW_TO_INSTALL);
  const port = await freePort();
  const portFlags = [`-s3.port=${port}`, `-s3.port.grpc=${await freePort()}`, "-s3.port.iceberg=0"];
  for (const part of ["master", "volume", "filer"]) {
    portFlags.push(`-${part}.port=${await freePort()}`, `-${part}.port.grpc=${await freePort()}`);
  }
  const s3 = {
    endpoint: `http://127.0.0.1:${port}`,
    bucket: "photos",
    region: "eu-north-1",
    accessKeyId: "tests",
    secretAccessKey: randomUUID(),
  };

  const folder = await mkdtemp(join(tmpdir(), "complaint-tracker-seaweed-"));
  const credentials = [{ accessKey: s3.accessKeyId, secretKey: s3.secretAccessKey }];
  const identities = [{ name: "tests", credentials, actions: ["Admin", "Read", "Write", "List"] }];
  await writeFile(join(folder, "s3.json"), JSON.stringify({ identities }));

  const service = await runService({
    program,
    args: [
      ...["-logtostderr", "server", `-dir=${folder}`, "-ip=127.0.0.1", "-ip.bind=127.0.0.1", ...portFlags],
      ...["-master.telemetry=false", "-master.volumeSizeLimitMB=256", "-volume.max=32", "-volume.minFreeSpace=100MiB"],
      ...["-s3", "-s3.config=s3.json", `-s3.localSocket=${folder}/s3.sock`, `-filer.localSocket=${folder}/filer.sock`],
    ],
    folder,
    // An orderly stop takes it many seconds.
    stopSignal: "SIGKILL",
    probe: () => probeBucket(s3),
  });
  return { ...service, s3 };
}
