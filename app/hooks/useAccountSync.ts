import { useEffect } from "react";
import type { Account } from "@/lib/auth/session";
import { changeUser, readUser } from "@/services/user";
import { useRuntime } from "./useRuntime";

/**
 * Agrees on the language with the server: at launch, after a choice, on reconnecting and on coming to the front.
 * The same request is how a device learns that its sign-in was deleted on another.
 */
export function useAccountSync({ http }: Account): void {
  const { connection, language } = useRuntime();
  useEffect(() => {
    async function agree(): Promise<void> {
      const { choice } = language.store.getState();
      const user = await (choice?.unsaved ? changeUser(http, { uiLanguage: choice.language }) : readUser(http));
      if (user.languageChosen) language.adopt(user.uiLanguage, choice);
    }
    // In turn, so that the last choice is the last to be saved. A failure is made good at the next wake.
    let turn = Promise.resolve();
    const sync = (): void => void (turn = turn.then(agree).catch(() => {}));
    const stops = [
      connection.onWake(sync),
      language.store.subscribe(({ choice }, before) => choice?.unsaved && choice !== before.choice && sync()),
    ];
    sync();
    return () => stops.forEach((stop) => stop());
  }, [connection, http, language]);
}
