import { File } from "node:buffer";
import { randomUUID } from "node:crypto";
import fastify from "fastify";
import { formPage, receiptPage } from "./pages";
import { fileCase, passOnPhotos, TrackerRefusal, type Complaint, type Tracker } from "./shopApi";

const HTML = "text/html; charset=utf-8";
const MAX_PHOTOS = 10;
const MAX_FORM_BYTES = 101 * 2 ** 20;

/** By the field that the tracker names. The title is the product here. */
const FIELD_ERRORS: Record<string, string> = {
  customerEmail: "Sjekk e-postadressen.",
  product: "Skriv hvilken vare det gjelder, med høyst 200 vanlige tegn.",
  title: "Skriv hvilken vare det gjelder.",
  purchaseDate: "Sjekk kjøpsdatoen. Den kan ikke være frem i tid.",
  description: "Beskriv feilen med høyst 5000 vanlige tegn.",
};

function complaintIn(form: FormData): Complaint {
  const text = (name: string): string => String(form.get(name) ?? "");
  return {
    submission: text("submission") || randomUUID(),
    email: text("email"),
    product: text("product"),
    purchaseDate: text("purchaseDate"),
    description: text("description"),
  };
}

async function submit(tracker: Tracker, form: FormData): Promise<[status: number, page: string]> {
  const complaint = complaintIn(form);
  const photos = form.getAll("photos").flatMap((photo) => (photo instanceof File && photo.name !== "" ? [photo] : []));
  const again = (error: string): string =>
    formPage(complaint, photos.length > 0 ? `${error} Velg bildene på nytt.` : error);
  if (photos.length > MAX_PHOTOS) return [400, again(`Du kan legge ved høyst ${MAX_PHOTOS} bilder.`)];
  try {
    const { id, reference } = await fileCase(tracker, complaint);
    const refusedPhotos = await passOnPhotos(tracker, id, photos);
    return [200, receiptPage(reference, tracker.serverUrl, refusedPhotos)];
  } catch (error) {
    const fieldError = error instanceof TrackerRefusal && FIELD_ERRORS[error.problem.field ?? ""];
    if (fieldError) return [400, again(fieldError)];
    console.error(`The complaint could not be passed on: ${String(error)}`);
    return [502, again("Vi fikk ikke sendt saken. Prøv igjen om litt.")];
  }
}

/** A shop's own web server with its complaint form. The shop's key stays here, and never reaches the browser. */
export async function startComplaintForm({
  port,
  ...tracker
}: Tracker & { port: number }): Promise<{ url: string; close: () => Promise<void> }> {
  const server = fastify({ bodyLimit: MAX_FORM_BYTES, forceCloseConnections: true });
  server.removeAllContentTypeParsers();
  server.addContentTypeParser("multipart/form-data", { parseAs: "buffer" }, (request, body, done) => {
    const headers = { "content-type": request.headers["content-type"] ?? "" };
    new Response(body, { headers }).formData().then((form) => done(null, form), done);
  });
  server.setErrorHandler((_error, _request, reply) => {
    const error = "Vi kunne ikke lese skjemaet. Gå tilbake, og sjekk at bildene er på høyst 10 MB hver.";
    return reply
      .status(400)
      .type(HTML)
      .send(formPage(complaintIn(new FormData()), error));
  });
  server.get("/", (_request, reply) => reply.type(HTML).send(formPage(complaintIn(new FormData()))));
  server.post<{ Body?: FormData }>("/", async (request, reply) => {
    const [status, page] = await submit(tracker, request.body ?? new FormData());
    return reply.status(status).type(HTML).send(page);
  });
  return { url: await server.listen({ host: "127.0.0.1", port }), close: () => server.close() };
}
