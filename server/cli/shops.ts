import {
  shopListSchema,
  shopSchema,
  shopWithKeySchema,
  type Shop,
  type ShopChange,
  type ShopWithKey,
} from "@complaint-tracker/contract";
import { Command } from "commander";
import { chooseServer, clientOf, OPERATOR_TOKEN, URL_OPTION, type Client } from "./client";
import { saveDemoKeys, type DemoKeys } from "./demoKeys";
import { printResult, table } from "./terminal";
import { refuseGarbledText, typedOrgNumber, typedShop } from "./typed";

type Flags = { url?: string; token?: string; json?: boolean };
type Operator = { client: Client; demo?: DemoKeys };

const SHOP_ARGUMENT = ["<shop>", "its id, organisation number, or name or part of it"] as const;

async function connect({ url, token }: Flags): Promise<Operator> {
  const server = await chooseServer(OPERATOR_TOKEN, { url, secret: token });
  if ("client" in server) return server;
  return { ...server, client: clientOf(server.demo.url, server.demo.operatorToken, OPERATOR_TOKEN) };
}

async function allShops({ client }: Operator): Promise<Shop[]> {
  return (await client.json(shopListSchema, "GET", "/operator/shops")).shops;
}

/** Keeps the demo's list of keys true, so that `cases` goes on working with nothing typed. */
async function noteInDemo({ demo }: Operator, { id, name }: Shop, newKey?: string): Promise<void> {
  const apiKey = newKey ?? demo?.shops.find((shop) => shop.id === id)?.apiKey;
  if (!demo || !apiKey) return;
  await saveDemoKeys({ ...demo, shops: [...demo.shops.filter((shop) => shop.id !== id), { id, name, apiKey }] });
}

function shopTable(shops: Shop[]): string {
  const rows = shops.map((shop) => [shop.id, shop.orgNumber, shop.supportsNewCases ? "yes" : "no", shop.name]);
  return table(["ID", "ORG. NUMBER", "NEW CASES", "NAME"], rows);
}

async function showKey(operator: Operator, flags: Flags, issued: ShopWithKey): Promise<void> {
  printResult(flags, issued, `${shopTable([issued.shop])}\n\nIts key, which is not shown again:\n${issued.apiKey}`);
  await noteInDemo(operator, issued.shop, issued.apiKey);
}

async function add(name: string, orgNumber: string[], flags: Flags & { newCases: boolean }): Promise<void> {
  const operator = await connect(flags);
  const shop = { name, orgNumber: typedOrgNumber(orgNumber.join(" ")), supportsNewCases: flags.newCases };
  await showKey(operator, flags, await operator.client.json(shopWithKeySchema, "POST", "/operator/shops", shop));
}

async function list(flags: Flags): Promise<void> {
  const shops = await allShops(await connect(flags));
  printResult(flags, shops, shops.length > 0 ? shopTable(shops) : 'No shops yet. "shops add" registers one.');
}

async function update(typed: string, flags: Flags & ShopChange & { newCases?: boolean }): Promise<void> {
  const change = { name: flags.name, orgNumber: flags.orgNumber, supportsNewCases: flags.newCases };
  if (Object.values(change).every((value) => value === undefined)) {
    throw new Error("Say what to change: --name, --org-number, --new-cases or --no-new-cases.");
  }
  const operator = await connect(flags);
  const { id } = typedShop(await allShops(operator), typed);
  const shop = await operator.client.json(shopSchema, "PATCH", `/operator/shops/${id}`, change);
  printResult(flags, shop, shopTable([shop]));
  await noteInDemo(operator, shop);
}

async function rotateKey(typed: string, flags: Flags): Promise<void> {
  const operator = await connect(flags);
  const { id } = typedShop(await allShops(operator), typed);
  await showKey(operator, flags, await operator.client.json(shopWithKeySchema, "POST", `/operator/shops/${id}/key`));
}

export function shopsCommand(): Command {
  const shops = new Command("shops").description("register and change shops, as the operator");
  shops.hook("preAction", refuseGarbledText);
  shops
    .command("add")
    .description("register a shop and show its key")
    .argument("<name>", "as customers know it, in quotes")
    .argument("<org-number...>", "nine digits, with or without spaces")
    .option("--no-new-cases", "take no new cases from the app")
    .action(add);
  shops.command("list").description("list the shops").action(list);
  shops
    .command("update")
    .description("change a shop")
    .argument(...SHOP_ARGUMENT)
    .option("--name <name>")
    .option("--org-number <digits>")
    .option("--new-cases", "take new cases from the app")
    .option("--no-new-cases", "take no new cases from the app")
    .action(update);
  shops
    .command("rotate-key")
    .description("replace a shop's key; the old one stops working")
    .argument(...SHOP_ARGUMENT)
    .action(rotateKey);

  for (const command of shops.commands) {
    command
      .option(...URL_OPTION)
      .option("--token <token>", "the operator's token (default: OPERATOR_TOKEN, or the demo's)")
      .option("--json", "print JSON");
  }
  return shops;
}
