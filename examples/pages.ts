import type { Complaint } from "./shopApi";

const STYLE = `
  body { margin: 0; background: #f4f1ea; color: #1f2a24; font: 1rem/1.5 system-ui, sans-serif; }
  header { padding: 1rem 1.25rem; background: #1f4d3a; color: white; font-weight: 700; }
  main { max-width: 32rem; margin: 0 auto; padding: 0.5rem 1.25rem 2rem; overflow-wrap: anywhere; }
  label { display: block; margin-top: 1rem; font-weight: 600; }
  small { font-weight: 400; }
  input, textarea, button { box-sizing: border-box; width: 100%; padding: 0.65rem; border-radius: 4px; font: inherit; }
  input, textarea { border: 1px solid #68766e; background: white; }
  button { margin-top: 1.5rem; border: 0; background: #1f4d3a; color: white; font-weight: 600; cursor: pointer; }
  a { color: #1f4d3a; }
  [role="alert"] { padding: 0.65rem; border-left: 4px solid #9b1c1c; background: #fde8e8; color: #7f1d1d; }`;

function escaped(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function alert(text: string): string {
  return text && `<p role="alert">${escaped(text)}</p>`;
}

function page(title: string, content: string): string {
  return `<!doctype html>
<html lang="nb">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title}</title>
<style>${STYLE}</style>
<header>Eksempelbutikken</header>
<main><h1>${title}</h1>${content}</main>
</html>`;
}

export function formPage(typed: Complaint, error = ""): string {
  return page(
    "Meld en reklamasjon",
    `${alert(error)}
<form method="post" enctype="multipart/form-data">
  <input type="hidden" name="submission" value="${escaped(typed.submission)}">
  <label for="email">E-postadresse</label>
  <input id="email" name="email" inputmode="email" autocomplete="email" required value="${escaped(typed.email)}">
  <label for="product">Vare</label>
  <input id="product" name="product" required value="${escaped(typed.product)}">
  <label for="purchaseDate">Kjøpsdato <small>(valgfritt)</small></label>
  <input id="purchaseDate" name="purchaseDate" type="date" value="${escaped(typed.purchaseDate)}">
  <label for="description">Hva er feil?</label>
  <textarea id="description" name="description" rows="5" required>${escaped(typed.description)}</textarea>
  <label for="photos">Bilder <small>(valgfritt, inntil 10 på høyst 10 MB hver)</small></label>
  <input id="photos" name="photos" type="file" accept="image/jpeg,image/png,image/webp,image/heic" multiple>
  <button>Send reklamasjon</button>
</form>`,
  );
}

export function receiptPage(reference: string, appUrl: string, refusedPhotos: string[]): string {
  const refused = refusedPhotos.map((name) => alert(`Vi kunne ikke bruke ${name}. Send gjerne et nytt bilde i appen.`));
  return page(
    "Takk! Saken er mottatt",
    `<p>Saksnummeret ditt er <strong>${escaped(reference)}</strong>.</p>${refused.join("")}
<p>Følg saken i <a href="${escaped(appUrl)}">Mine saker</a>. Logg inn med e-postadressen du oppga her.</p>`,
  );
}
