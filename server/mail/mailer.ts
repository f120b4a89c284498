export type Mail = { to: string; subject: string; text: string; html: string };

export type Mailer = {
  /** Resolves once the mail is handed over, and rejects when it could not be. */
  deliver: (mail: Mail) => Promise<void>;
};
