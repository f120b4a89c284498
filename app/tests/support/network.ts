import { request } from "node:http";
import { buffer } from "node:stream/consumers";
import { phone } from "./phone";
import { readFakeFile } from "./photoFakes";
import { appProcess } from "./process";

const BOUNDARY = "phone-boundary-7MA4YWxkTrZu0gW";
const underWay = new Set();

/** Takes React Native's `{uri, name, type}` parts. `set` stays Node's, for the API driver. */
class PhoneFormData extends FormData {
  parts = [];
  append(name, value) {
    this.parts.push([name, value]);
  }
  getParts() {
    return this.parts;
  }
}

/** Throws where a phone reports a network error: the file is gone, or its part has no type. */
function multipart(form) {
  const pieces = form.getParts().flatMap(([name, value]) => {
    const head = `--${BOUNDARY}\r\ncontent-disposition: form-data; name="${name}"`;
    if (typeof value === "string") return [`${head}\r\n\r\n${value}\r\n`];
    const bytes = readFakeFile(value.uri);
    if (!bytes || !value.type) throw new Error("The form part cannot be sent.");
    return [`${head}; filename="${value.name}"\r\ncontent-type: ${value.type}\r\n\r\n`, bytes, "\r\n"];
  });
  return Buffer.concat([...pieces, `--${BOUNDARY}--\r\n`].map((piece) => Buffer.from(piece)));
}

/** As much of React Native's XMLHttpRequest as axios uses, so that axios runs as it does on a phone. */
class PhoneRequest {
  headers = {};
  upload = new EventTarget();
  onloadend = null;

  open(method, url) {
    Object.assign(this, { method, url });
  }
  setRequestHeader(name, value) {
    this.headers[name.toLowerCase()] = value;
  }
  getAllResponseHeaders() {
    return Object.entries(this.answerHeaders)
      .map((header) => header.join(": "))
      .join("\r\n");
  }
  send(data) {
    if (!appProcess.run) return;
    phone.urls.push(this.url);
    underWay.add(this);
    this.exchange(data).then(
      () => this.end("onloadend"),
      () => this.end("onerror"),
    );
  }
  abort() {
    this.end();
  }

  async exchange(data) {
    if (!phone.connected || !this.url.startsWith(`${process.env.EXPO_PUBLIC_API_URL}/`)) throw new Error("No route.");
    const isForm = data instanceof PhoneFormData;
    const body = isForm ? multipart(data) : Buffer.from(data ?? "");
    if (isForm) this.headers["content-type"] ??= `multipart/form-data; boundary=${BOUNDARY}`;
    const progress = { lengthComputable: true, loaded: body.length, total: body.length };
    const answer = await new Promise((resolve, reject) => {
      this.outgoing = request(this.url, { method: this.method, headers: this.headers, agent: false }, resolve);
      this.outgoing.on("error", reject);
      this.outgoing.end(body, () => this.upload.dispatchEvent(Object.assign(new Event("progress"), progress)));
    });
    const bytes = await buffer(answer);
    this.status = answer.statusCode;
    this.answerHeaders = answer.headers;
    this.responseText = bytes.toString();
    this.response = Uint8Array.from(bytes).buffer;
  }
  end(handler?) {
    if (!underWay.delete(this)) return;
    this.outgoing?.destroy();
    this[handler]?.();
  }
}

const nodeFetch = fetch;

/** The app calls `fetch` only through netinfo's probe. Any other caller is a test. */
function phoneFetch(url, options) {
  if (options?.method !== "HEAD") return nodeFetch(url, options);
  return new Promise((resolve, reject) => {
    const probe = new PhoneRequest();
    probe.open("HEAD", url);
    probe.onloadend = () => resolve({ status: probe.status, headers: new Headers(probe.answerHeaders) });
    probe.onerror = () => reject(new TypeError("Network request failed"));
    probe.send(null);
  });
}

Object.assign(globalThis, { FormData: PhoneFormData, XMLHttpRequest: PhoneRequest, fetch: phoneFetch });

/** Ends every request under way: with a network error, or with no word to an app that was killed. */
export const dropRequests = () => underWay.forEach((each) => each.end(appProcess.run ? "onerror" : undefined));

export const timeOutRequests = (afterMs) =>
  underWay.forEach((each) => each.timeout > 0 && each.timeout <= afterMs && each.end("ontimeout"));
