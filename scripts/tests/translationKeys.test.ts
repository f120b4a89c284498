import { resolve } from "node:path";
import ts from "typescript";
import { expect, test } from "vitest";

const TEXTS = resolve("app/locales/cases.ts");
const INDEX = resolve("app/locales/index.ts");

/** What the app's type check says of its texts after one file has been edited. */
function typeErrors(file, edit) {
  const { config } = ts.readConfigFile("app/tsconfig.json", ts.sys.readFile);
  const { options } = ts.parseJsonConfigFileContent(config, ts.sys, resolve("app"));
  const host = ts.createCompilerHost(options);
  host.readFile = (path) => (resolve(path) === file ? edit(ts.sys.readFile(path)) : ts.sys.readFile(path));
  const program = ts.createProgram([INDEX], { ...options, types: [] }, host);
  return program
    .getSemanticDiagnostics(program.getSourceFile(file))
    .map(({ messageText }) => ts.flattenDiagnosticMessageText(messageText, " "));
}

test.each([
  ["Norwegian", 'goneTitle: "Saken er ikke tilgjengelig",'],
  ["English", 'goneTitle: "This case is not available",'],
])("a key that the %s texts lack fails the type check", (_language, line) => {
  expect(typeErrors(TEXTS, (source) => source.replace(line, ""))).toEqual([expect.stringContaining("goneTitle")]);
});

test("asking for a key that does not exist fails the type check, and one that does passes", () => {
  const calls = 'createI18n("nb").t("cases.goneTitle"); createI18n("nb").t("cases.noSuchKey");';
  expect(typeErrors(INDEX, (source) => source + calls)).toEqual([expect.stringContaining("cases.noSuchKey")]);
});
