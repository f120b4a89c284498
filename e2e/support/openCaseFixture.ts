import { openCase } from "./cases";
import { test as base } from "./fixtures";

export const test = base.extend({
  /** A case that the signed-in page has open. */
  filed: async ({ page, shop, email, signIn }, provide) => {
    const filed = await shop.fileCase(email);
    await signIn();
    await openCase(page, filed);
    await provide(filed);
  },
});
