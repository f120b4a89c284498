import { cacheKeys } from "@/lib/cache/keys";
import { createQueryClient, keepOnDevice } from "@/lib/cache/queryStore";
import { CACHE_BYTES } from "@/lib/cache/shelf";
import { deviceStorage } from "@/lib/storage/deviceStorage";
import { waitFor } from "@testing-library/react-native";
import { phone } from "../support/phone";
import { appProcess } from "../support/process";

const KARI = "kari@example.com";

/** A case of about that many bytes, in letters that take two each. */
const history = (day, bytes) => ({
  updatedAt: new Date(Date.UTC(2026, 0, day)).toISOString(),
  description: "ø".repeat(bytes / 2),
});
const storedBytes = () => [...phone.storage.values()].reduce((sum, text) => sum + Buffer.byteLength(text), 0);

async function open(address = KARI) {
  const client = createQueryClient();
  await keepOnDevice(client, deviceStorage, address, new AbortController().signal);
  return client;
}

/** Writes go in turn, so all before this one are done when it is. */
async function written(client) {
  client.setQueryData(cacheKeys.about, { supportEmail: "last" });
  await waitFor(() => expect([...phone.storage.keys()].join()).toContain("about"));
}

const daysIn = (client) =>
  client
    .getQueriesData({ queryKey: cacheKeys.histories })
    .map(([key]) => Number(key[1]))
    .sort();

beforeEach(() => void (appProcess.run = {}));

test("past its bound the cache drops the cases longest at rest, and keeps the list", async () => {
  const client = await open();
  client.setQueryData(cacheKeys.list, { shops: [] });
  for (const day of [5, 1, 8, 3, 7, 2, 6, 4]) client.setQueryData(cacheKeys.history(`${day}`), history(day, 600_000));
  await written(client);

  expect(storedBytes()).toBeLessThan(CACHE_BYTES.total);
  const restarted = await open();
  expect(daysIn(restarted)).toEqual([5, 6, 7, 8]);
  expect(restarted.getQueryData(cacheKeys.list)).toEqual({ shops: [] });
});

test("the bound counts what earlier launches stored", async () => {
  for (const day of [1, 2, 3]) {
    const client = await open();
    client.setQueryData(cacheKeys.history(`${day}`), history(day, 1_000_000));
    await waitFor(() => expect([...phone.storage.keys()].join()).toContain(`"${day}"`));
  }
  expect(daysIn(await open())).toEqual([2, 3]);
});

test("a case too large for one of Android's rows is not stored, and pushes nothing out", async () => {
  const client = await open();
  client.setQueryData(cacheKeys.history("1"), history(1, 1_000_000));
  client.setQueryData(cacheKeys.history("2"), history(2, 2_000_000));
  await written(client);
  expect(daysIn(await open())).toEqual([1]);
});

test("a copy does not expire with age", async () => {
  const client = await open();
  client.setQueryData(cacheKeys.history("1"), history(1, 100));
  await written(client);
  phone.clockAheadMs += 400 * 86_400_000;
  expect(daysIn(await open())).toEqual([1]);
});

test("another address sees none of it, and takes its room", async () => {
  const client = await open();
  client.setQueryData(cacheKeys.history("1"), history(1, 100));
  await written(client);
  expect(daysIn(await open("ola@example.com"))).toEqual([]);
  expect(storedBytes()).toBe(0);
});
