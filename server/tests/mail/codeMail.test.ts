import { expect, test } from "vitest";
import { codeMail } from "../../sign-in/codeMail";

test.each([
  ["en", "000417 is your sign-in code for My cases", "Your sign-in code"],
  ["nb", "000417 er engangskoden din til Mine saker", "Din engangskode"],
])("the mail in %s has one code for a phone to offer, and no link or remote content", (language, subject, heading) => {
  const mail = codeMail("kari@example.com", language, "000417", "hjelp@example.com");
  const shownInHtml = mail.html.replace(/<title>.*<\/title>|<[^>]*>/g, " ");
  expect(mail.subject).toBe(subject);
  expect(mail.html).toContain(`<html lang="${language}">`);
  for (const shown of [mail.text, shownInHtml]) {
    expect(shown).toMatch(new RegExp(`${heading}\\s+000417\\s`));
    expect(shown.match(/\d{3,}/g)).toEqual(["000417"]);
    expect(shown).toContain("hjelp@example.com");
  }
  expect(mail.text + mail.html).not.toMatch(/https?:|href|src=|url\(/);
});
