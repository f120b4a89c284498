import { once } from "node:events";
import { createServer } from "node:net";
import type { Settings } from "./settings";

/** Refuses an address that cannot be listened on, before any data is opened. */
export async function checkAddress({ HOST, PORT }: Settings): Promise<void> {
  const trial = createServer((socket) => socket.destroy());
  await once(trial.listen(PORT, HOST), "listening").catch(({ code }: NodeJS.ErrnoException) => {
    if (code === "EADDRINUSE") throw new Error(`PORT ${PORT} is in use. Stop what uses it, or set PORT to another.`);
    if (code === "EACCES") throw new Error(`PORT ${PORT} is not open to this user.`);
    throw new Error(`HOST ${HOST} is not an address of this machine (${code}).`);
  });
  await once(trial.close(), "close");
}
