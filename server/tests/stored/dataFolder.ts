import { fileURLToPath } from "node:url";
import { startStandIn } from "@complaint-tracker/stand-in";
import { driveApi } from "@complaint-tracker/stand-in/tests/apiDriver";
import { openParts } from "../../cli/openParts";
import { readSettings } from "../../cli/settings";
import { settingsWith } from "../support/serverProcess";

export const FIXTURES = fileURLToPath(new URL("fixtures", import.meta.url));

/** Opens a data folder as `serve` does, but with a fixed clock, so that nothing stored in it expires. */
export async function serveDataFolder(DATA_DIR, time, more = {}) {
  const env = { ...settingsWith("smtp://127.0.0.1"), OPERATOR_TOKEN: "", DATA_DIR };
  const { db, storage, rules, close } = await openParts(readSettings(env, false));
  const standIn = await startStandIn({
    db,
    storage,
    rules: { ...rules, webRoot: undefined },
    now: () => new Date(time),
    ...more,
  });
  return {
    ...standIn,
    ...driveApi(standIn.url, { operatorToken: rules.operatorToken }),
    close: () => standIn.close().then(close),
  };
}
