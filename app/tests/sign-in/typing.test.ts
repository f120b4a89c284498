import { likelyMeantEmail } from "@/lib/auth/emailSlips";
import { secondsLeft } from "@/lib/auth/pendingCode";
import { codeAfterEdit } from "@/lib/auth/typedCode";

test.each([
  ["", "12a3", "123"],
  ["", "048\u00a0213", "048213"],
  ["", "048–213", "048213"],
  ["", "０４８２１３", "048213"],
  ["", "٠٤٨٢١٣", "048213"],
  ["", "048213 er koden din. Den er gyldig i 10 minutter.", "048213"],
  ["", "06.01.2027 10:45 Kode: 048213", "048213"],
  ["", "Ring 22334455", ""],
  ["12", "12048213", "048213"],
  ["12", "10482132", "048213"],
  ["999999", "999999048 213", "048213"],
  ["123456", "1234567", "123456"],
])("a code field that held %j and is edited to %j holds %j", (before, edited, held) => {
  expect(codeAfterEdit(before, edited)).toBe(held);
});

test.each([
  ["kari@gmial.com", "kari@gmail.com"],
  [" Kari@Gmail.con ", "kari@gmail.com"],
  ["kari@gmail,com", "kari@gmail.com"],
  ["kari@gmailcom", "kari@gmail.com"],
  ["kari@gmail.no", "kari@gmail.com"],
  ["kari@hotmial.no", "kari@hotmail.no"],
  ["kari@onlinee.no", "kari@online.no"],
  ["kari@gmail.com", null],
  ["kari@mail.com", null],
  ["kari@fjellvik.no", null],
  ["ka ri@gmial.com", null],
  ["kari", null],
])("%j is taken to mean %j", (typed, meant) => {
  expect(likelyMeantEmail(typed)).toBe(meant);
});

test("a clock that is set back does not lengthen a wait", () => {
  expect(secondsLeft({ since: 3_600_000, seconds: 60 }, 0)).toBe(0);
});
