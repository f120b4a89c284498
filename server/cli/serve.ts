import { startJobs } from "../background";
import { buildServer } from "../buildServer";
import { embeddedUpkeep } from "../db/embedded";
import { notificationJobs } from "../notifications/jobs";
import { openPhotoDecoder } from "../photos/decoder/photoDecoder";
import { photoJobs } from "../photos/jobs";
import { signInJobs } from "../sign-in/jobs";
import { printWelcome } from "./demo/printing";
import { prepareDemo } from "./demo/seed";
import { checkAddress } from "./checkAddress";
import { openParts } from "./openParts";
import type { Settings } from "./settings";

/** The build puts it beside this module. */
const DECODER_SCRIPT = new URL("decoder.worker.js", import.meta.url);

/** The handlers stay, since Ctrl-C under npm arrives twice. */
function stopSignal(): Promise<unknown> {
  return new Promise((resolve) => process.on("SIGTERM", resolve).on("SIGINT", resolve));
}

/** Runs the API, the web app and the background work until told to stop. */
export async function serve(settings: Settings, demo: boolean): Promise<void> {
  // A full disk or a reader that has gone costs lines of the log, not the server.
  for (const stream of [process.stdout, process.stderr]) stream.on("error", () => {});
  await checkAddress(settings);
  if (demo) console.log("Starting the demo…");
  const [services, decoder] = await Promise.all([
    openParts(settings),
    openPhotoDecoder(DECODER_SCRIPT, process.stdout),
  ]);
  const parts = { ...services, cleanPhoto: decoder.cleanPhoto };
  if (demo) await prepareDemo(parts, settings.localUrl);
  const server = await buildServer(parts);
  const told = stopSignal();
  await server.listen({ host: settings.HOST, port: settings.PORT });
  const jobs = [...notificationJobs, ...signInJobs, ...photoJobs, ...(settings.DATABASE_URL ? [] : [embeddedUpkeep])];
  const stopJobs = startJobs(jobs, parts, server.log);
  if (demo) printWelcome(settings);
  else console.log(JSON.stringify({ level: 30, time: Date.now(), msg: `Listening at ${settings.localUrl}` }));

  await told;
  await Promise.all([server.close(), stopJobs()]);
  await Promise.all([services.close(), decoder.close()]);
}
