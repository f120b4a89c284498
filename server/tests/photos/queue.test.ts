import { setImmediate as settle } from "node:timers/promises";
import { beforeEach, expect, test, vi } from "vitest";
import { storeFiles } from "../../photos/files";
import { uploadQueue } from "../../photos/uploadQueue";

vi.mock("../../photos/files");

let cleaned, send;

beforeEach(() => {
  cleaned = [];
  const cleanPhoto = async (file) => (cleaned.push(file), { full: Buffer.alloc(1e6) });
  const admit = uploadQueue({ cleanPhoto });
  send = (id) => admit({ id }, (store) => store(id));
  storeFiles.mockResolvedValue("key");
});

test("one sender's backlog does not hold up another's photo", async () => {
  await Promise.all([...Array(20).fill("kari"), "ola"].map(send));
  expect(cleaned.indexOf("ola")).toBe(2);
});

test.each(["fulfilled", "rejected"])(
  "while storage is slow, few photos wait for it in memory, and the rest follow when those are %s",
  async (status) => {
    let answer;
    const slow = new Promise((resolve, reject) => (answer = status === "fulfilled" ? resolve : reject));
    storeFiles.mockReturnValue(slow);
    const uploads = Promise.allSettled(Array.from({ length: 50 }, (_, id) => send(id)));
    await settle();
    expect(cleaned).toHaveLength(8);
    answer("key");
    expect(await uploads).toMatchObject(Array(50).fill({ status }));
  },
);
