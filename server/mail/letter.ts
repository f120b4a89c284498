import type { UiLanguage } from "@complaint-tracker/contract";
import type { Mail } from "./mailer";

/** What a mail says. All of it is plain text, which `writeLetter` escapes. */
type Letter = {
  to: string;
  language: UiLanguage;
  subject: string;
  heading: string;
  blocks: Block[];
  footer: string;
};

type Block =
  | { kind: "paragraph"; text: string }
  | { kind: "code"; text: string }
  | { kind: "fact"; label: string; text: string }
  | { kind: "link"; label: string; url: string };

export const APP_NAMES: Record<UiLanguage, string> = { en: "My cases", nb: "Mine saker" };

const FONT = "font-family:Poppins,-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif";

function escaped(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function blockText(block: Block): string {
  if (block.kind === "link") return `${block.label}:\n${block.url}`;
  return block.kind === "fact" ? `${block.label}: ${block.text}` : block.text;
}

function blockHtml(block: Block): string {
  switch (block.kind) {
    case "paragraph":
      return `<p style="margin:16px 0 0">${escaped(block.text)}</p>`;
    case "code":
      return `<p style="margin:16px 0 0;padding:16px 0 16px 8px;border-radius:10px;background:#EEF3FF;color:#151D4F;
font-size:32px;line-height:40px;font-weight:700;letter-spacing:8px;text-align:center">${escaped(block.text)}</p>`;
    case "fact":
      return `<p style="margin:12px 0 0"><span style="font-size:13px;color:#6B7280">${escaped(block.label)}</span><br>
<strong style="color:#111827">${escaped(block.text)}</strong></p>`;
    case "link":
      return `<p style="margin:20px 0 0"><a href="${escaped(block.url)}" style="display:block;padding:13px;
border-radius:10px;background:#151D4F;color:#FFFFFF;font-size:16px;font-weight:600;text-align:center;
text-decoration:none">${escaped(block.label)}</a></p>`;
  }
}

/** Tables and inline styles, since mail programs drop style sheets. It loads nothing. */
function letterHtml({ language, subject, heading, blocks, footer }: Letter): string {
  return `<!doctype html>
<html lang="${language}">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width"><title>${escaped(subject)}</title></head>
<body style="margin:0;padding:16px;background:#F7F8FC">
<table role="presentation" align="center" width="100%" cellspacing="0" cellpadding="0"
style="max-width:460px;${FONT};font-size:15px;line-height:22px;color:#374151;word-break:break-word">
<tr><td style="padding:20px 24px;border-radius:16px 16px 0 0;border-bottom:4px solid #F97316;background:#151D4F;
color:#FFFFFF;font-size:17px;font-weight:600">${APP_NAMES[language]}</td></tr>
<tr><td style="padding:24px;border-radius:0 0 16px 16px;background:#FFFFFF">
<h1 style="margin:0;font-size:20px;line-height:28px;color:#111827">${escaped(heading)}</h1>
${blocks.map(blockHtml).join("\n")}
</td></tr>
<tr><td style="padding:16px 24px;font-size:13px;line-height:18px;color:#4B5563">${escaped(footer)}</td></tr>
</table>
</body>
</html>`;
}

/** The same letter as text and as HTML. */
export function writeLetter(letter: Letter): Mail {
  const { to, subject, heading, blocks, footer } = letter;
  return {
    to,
    subject,
    text: `${[heading, ...blocks.map(blockText), footer].join("\n\n")}\n`,
    html: letterHtml(letter),
  };
}
