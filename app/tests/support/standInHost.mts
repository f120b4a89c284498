import { createServer } from "node:http";
import { json } from "node:stream/consumers";
import { startStandIn } from "@complaint-tracker/stand-in";
import { memoryDatabase } from "@complaint-tracker/stand-in/memoryParts";

// Each test gets a stand-in with its own clock and mailbox. They share one database, which is slow to create.
const { db } = await memoryDatabase();
const standIns = new Map();

const orders = {
  async open() {
    const codes = [];
    const standIn = await startStandIn({ db });
    const fixedCode = standIn.parts.nextCode;
    standIn.parts.nextCode = () => codes.shift() ?? fixedCode();
    standIns.set(standIn.url, { ...standIn, codes });
    return standIn.url;
  },
  mail: ({ mailbox }) => mailbox,
  advanceClock: ({ advanceClock }, seconds) => advanceClock(seconds),
  queueCodes: ({ codes }, next) => codes.push(...next),
  close({ url, server, close }) {
    standIns.delete(url);
    server.server.closeAllConnections();
    return close();
  },
};

const host = createServer(async (request, response) => {
  const { order, url, argument } = await json(request);
  response.setHeader("connection", "close");
  response.end(JSON.stringify((await orders[order](standIns.get(url), argument)) ?? null));
});
host.listen(0, "127.0.0.1", () => process.send(`http://127.0.0.1:${host.address().port}`));
process.on("disconnect", () => process.exit());
