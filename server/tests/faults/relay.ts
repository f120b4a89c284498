import { once } from "node:events";
import { connect, createServer } from "node:net";
import { freePort } from "../../../scripts/services/service";

/** The network between a server and a service on loopback. `url` is the service's address by way of it. */
export async function startRelay(serviceUrl) {
  const url = new URL(serviceUrl);
  const servicePort = Number(url.port);
  url.port = String(await freePort());
  const sockets = new Set();
  let isSilent = false;

  const track = (socket) => sockets.add(socket.on("error", () => {}).on("close", () => sockets.delete(socket)));
  const listener = createServer({ noDelay: true }, (near) => {
    track(near);
    if (isSilent) return;
    const far = connect({ port: servicePort, host: "127.0.0.1", noDelay: true });
    track(far);
    for (const [from, to] of [
      [near, far],
      [far, near],
    ]) {
      from.pipe(to);
      from.on("close", () => from.isCutOff || to.destroy());
    }
  });

  const start = () => once(listener.listen(Number(url.port), "127.0.0.1"), "listening");
  await start();
  return {
    url: url.href,
    start,
    /** Resets every connection and refuses new ones, as a stopped service does. */
    async stop() {
      listener.close();
      for (const socket of sockets) socket.destroy();
    },
    /** Loses every packet. Neither end of a connection that is open now ever hears from the other again. */
    silence() {
      isSilent = true;
      for (const socket of sockets) socket.unpipe().resume().isCutOff = true;
    },
    mend: () => void (isSilent = false),
  };
}
