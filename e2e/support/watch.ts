import AxeBuilder from "@axe-core/playwright";
import { expect } from "@playwright/test";

/** Notes in `faults` each page error, breach of the content security policy and request to another origin. */
export async function watch(context, origins, faults) {
  context.on("weberror", (event) => faults.push(`Page error: ${event.error().stack}`));
  context.on("request", (request) => {
    const { protocol, origin } = new URL(request.url());
    if (/^(https?|wss?):$/.test(protocol) && !origins.includes(origin)) faults.push(`Request to ${request.url()}`);
  });
  await context.exposeFunction("notePolicyBreach", (breach) => faults.push(`Content security policy: ${breach}`));
  await context.addInitScript(() =>
    addEventListener("securitypolicyviolation", (event) =>
      window.notePolicyBreach(`${event.effectiveDirective} blocked ${event.blockedURI} in ${event.sourceFile}`),
    ),
  );
}

/** Checks the page as it stands against WCAG 2.2 AA. */
export async function expectAccessible(page) {
  const { violations } = await new AxeBuilder({ page })
    .withTags(["wcag2a", "wcag2aa", "wcag21a", "wcag21aa", "wcag22aa"])
    .analyze();
  expect(
    violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`)),
  ).toEqual([]);
}

/** What reaches past the right edge of the window, or of the box that holds it, and is not meant to end in "…". */
export function clippedTexts(page) {
  return page.locator("[dir=auto]:visible").evaluateAll((texts) =>
    texts
      .filter((text) => getComputedStyle(text).overflowX === "visible")
      .filter((text) => text.getBoundingClientRect().right > innerWidth || text.scrollWidth > text.clientWidth + 1)
      .map((text) => text.textContent),
  );
}
