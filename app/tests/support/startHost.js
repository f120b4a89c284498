const { fork } = require("node:child_process");
const { once } = require("node:events");

/** Runs the stand-ins outside jest, whose React Native module rules do not suit a server. */
module.exports = async () => {
  const host = fork(require.resolve("./standInHost.mts"), { execArgv: ["--import", "tsx"] });
  const [url] = await Promise.race([once(host, "message"), once(host, "exit")]);
  if (typeof url !== "string") throw new Error("The stand-in did not start.");
  process.env.STAND_IN_HOST = url;
  globalThis.standInHost = host;
};
