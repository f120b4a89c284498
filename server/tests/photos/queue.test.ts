import { expect, test } from "vitest";
import { uploadQueue } from "../../photos/uploadQueue";

test("one sender's backlog does not hold up another's photo", async () => {
  const cleaned = [];
  const admit = uploadQueue({ cleanPhoto: async (file) => cleaned.push(file) });
  await Promise.all([...Array(20).fill("kari"), "ola"].map((id) => admit({ id }, (clean) => clean(id))));
  expect(cleaned.indexOf("ola")).toBe(2);
});
