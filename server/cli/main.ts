#!/usr/bin/env node
import { Command } from "commander";
import { description, name, version } from "../../package.json";
import { casesCommand } from "./cases";
import { shopsCommand } from "./shops";
import { printable } from "./terminal";

const serveCommand = new Command("serve")
  .description("run the API, the web app and the background work")
  .option("--demo", "need no settings: print mail here, and start with a few shops and cases", false)
  .addHelpText("after", "\nSettings come from the environment. SMTP_URL, MAIL_FROM and SUPPORT_EMAIL are needed.")
  .action(async ({ demo }: { demo: boolean }) => {
    // Loaded here, so that the other commands and a bad setting never wait for the server's libraries.
    const settings = (await import("./settings")).readSettings(process.env, demo);
    await (await import("./serve")).serve(settings, demo);
  });

await new Command(name)
  .description(description)
  .version(version)
  .addCommand(serveCommand)
  .addCommand(shopsCommand())
  .addCommand(casesCommand())
  .parseAsync()
  .catch((error: Error) => {
    console.error(printable(error.message));
    process.exit(1);
  });
