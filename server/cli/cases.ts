import {
  CASE_STATUSES,
  caseHistorySchema,
  casePageSchema,
  caseSchema,
  messageSchema,
  PHOTO_LIMITS,
} from "@complaint-tracker/contract";
import { Command } from "commander";
import { actingShops, onlyShop, openCase, type ShopFlags } from "./casesLookup";
import { caseTable, caseText, type ListedShopCase } from "./casesOutput";
import { savePhotos, uploadPhotos } from "./casesPhotos";
import { URL_OPTION } from "./client";
import { printResult } from "./terminal";
import { refuseGarbledText, typedDate, typedStatus } from "./typed";

type Flags = ShopFlags & { json?: boolean };
type FilingFlags = Record<"email" | "reference" | "title" | "description", string> & {
  product?: string;
  purchased?: string;
};

const CASE_ARGUMENT = ["<case>", "its reference or id"] as const;

async function file(flags: Flags & FilingFlags): Promise<void> {
  const { email, reference, title, description, product, purchased } = flags;
  const filing = {
    customerEmail: email,
    reference,
    title,
    description,
    product,
    purchaseDate: purchased?.trim() ? typedDate(purchased) : null,
  };
  const { client } = onlyShop(await actingShops(flags));
  const earlier = await client.json(casePageSchema, "GET", `/shop/cases?${new URLSearchParams({ reference })}`);
  const filed = await client.json(caseSchema, "POST", "/shop/cases", filing);
  const outcome = earlier.cases.length > 0 ? "was filed before, and is unchanged" : "is filed";
  printResult(flags, filed, `${filed.reference} ${outcome}. Its id is ${filed.id}.`);
}

async function list(flags: Flags & { all?: boolean }): Promise<void> {
  const cases: ListedShopCase[] = [];
  for (const { client, name } of await actingShops(flags)) {
    const path = `/shop/cases?limit=${flags.all ? 1000 : 100}`;
    let after = "";
    do {
      const page = await client.json(casePageSchema, "GET", path + after);
      cases.push(...page.cases.map((row) => ({ ...row, shopName: name })));
      after = page.cursor ? `&after=${page.cursor}` : "";
    } while (after && flags.all);
    if (after) console.error("Older cases are left out. --all lists them too.");
  }
  printResult(flags, cases, cases.length > 0 ? caseTable(cases) : 'No cases yet. "cases file" files one.');
}

async function show(typed: string, flags: Flags & { savePhotos?: string }): Promise<void> {
  const { client, path } = await openCase(typed, flags);
  const history = await client.json(caseHistorySchema, "GET", path);
  const savedAs = flags.savePhotos ? await savePhotos(client, history, flags.savePhotos) : {};
  printResult(flags, history, caseText(history, savedAs));
}

async function reply(typed: string, body: string | undefined, flags: Flags & { photo?: string[] }): Promise<void> {
  const files = flags.photo ?? [];
  if (!body?.trim() && files.length === 0) throw new Error("Give the reply's text, or a --photo after it.");
  if (files.length > PHOTO_LIMITS.perMessage)
    throw new Error(`A reply holds at most ${PHOTO_LIMITS.perMessage} photos.`);
  const { client, path, found } = await openCase(typed, flags);
  const attachmentIds = await uploadPhotos(client, path, files);
  const message = await client.json(messageSchema, "POST", `${path}/messages`, { body, attachmentIds });
  printResult(flags, message, `The reply to ${found.reference} is sent.`);
}

async function setStatus(typed: string, words: string[], flags: Flags & { note?: string }): Promise<void> {
  const status = typedStatus(words.join(" "));
  const { client, path, found } = await openCase(typed, flags);
  const changed = await client.json(caseSchema, "POST", `${path}/status`, { status, note: flags.note });
  const unchanged = `was already ${status}${flags.note ? ', so the note was not added. "cases reply" sends text' : ""}`;
  printResult(flags, changed, `${found.reference} ${found.status === status ? unchanged : `is now ${status}`}.`);
}

export function casesCommand(): Command {
  const cases = new Command("cases").description("file, read and answer cases, as a shop");
  cases.hook("preAction", refuseGarbledText);
  cases
    .command("file")
    .description("file a case for a customer")
    .requiredOption("--email <address>", "the customer's")
    .requiredOption("--reference <text>", "the shop's own number for the case")
    .requiredOption("--title <text>")
    .requiredOption("--description <text>")
    .option("--product <text>")
    .option("--purchased <date>", "as 24.12.2026 or 2026-12-24")
    .action(file);
  cases.command("list").description("list the newest 100 cases").option("--all", "list every case").action(list);
  cases
    .command("show")
    .description("show a case with its history")
    .argument(...CASE_ARGUMENT)
    .option("--save-photos <folder>", "save the customer's photos there")
    .action(show);
  cases
    .command("reply")
    .description("write to the customer")
    .argument(...CASE_ARGUMENT)
    .argument("[text]", "in quotes")
    .option("--photo <file...>", "JPEG, PNG, WebP or HEIC")
    .action(reply);
  cases
    .command("status")
    .description("set a case's status")
    .argument(...CASE_ARGUMENT)
    .argument("<status...>", CASE_STATUSES.join(", "))
    .option("--note <text>", "shown to the customer")
    .action(setStatus);

  for (const command of cases.commands) {
    command
      .option(...URL_OPTION)
      .option("--key <key>", "the shop's key (default: SHOP_KEY, or the demo's)")
      .option("--shop <name>", "in the demo: one of its shops, by part of the name")
      .option("--json", "print JSON");
  }
  return cases;
}
