import { randomUUID } from "node:crypto";
import { succeeded } from "@complaint-tracker/stand-in/tests/apiDriver";
import { afterAll } from "vitest";
import * as caseTables from "../../db/schema/cases";
import { notifications } from "../../db/schema/notifications";
import { attachments } from "../../db/schema/photos";
import { quarteredPhoto } from "../support/images";
import { startTestServer } from "../support/testServer";

export const tinyPhoto = await quarteredPhoto({ width: 48, height: 32 });

/** Text that a careless page, query, format string or terminal would take for more than text. */
export const AWKWARD_TEXT = `<b>Blåbær</b> & "sitat" 'x'; -- %s $1 $& \\n \${a} 👩‍👩‍👧 مرحبا`;

export const idsOf = (records) => records.map(({ id }) => id);

/** One server for a test file. */
export async function startCaseServer(options = {}) {
  const server = await startTestServer(options);
  afterAll(server.close);
  const { db } = server.parts;

  return {
    ...server,
    /** A signed-in consumer with a case at a new shop. */
    async openCase(shopFields = {}) {
      const [kari, shop] = await Promise.all([server.signIn(), server.addShop(shopFields)]);
      const filed = await shop.fileCase(kari.email);
      const path = `/cases/${filed.id}`;
      return {
        kari,
        shop,
        filed,
        path,
        write: (body, more = {}) => kari.post(`${path}/messages`, { id: randomUUID(), body, ...more }),
        history: () => succeeded(kari.get(path)),
        listed: async () =>
          (await succeeded(kari.get("/cases"))).shops.flatMap(({ cases }) => cases).find(({ id }) => id === filed.id),
      };
    },
    /** Every row that has to do with shops and cases, as JSON. */
    async storedRows() {
      const tables = [...Object.values(caseTables), attachments, notifications];
      const rows = await Promise.all(tables.map((table) => db.select().from(table)));
      return rows
        .flat()
        .map((row) => JSON.stringify(row))
        .sort();
    },
    /** Puts many more cases like one in the database. Each three share a filing time. */
    async copyCase(filed, count) {
      const copies = Array.from({ length: count }, (_, n) => {
        const at = new Date(Date.parse(filed.createdAt) - 1 - Math.floor(n / 3));
        return { ...filed, id: randomUUID(), reference: `K-${n}`, createdAt: at, updatedAt: at };
      });
      await db.insert(caseTables.cases).values(copies);
      return idsOf(copies);
    },
  };
}
