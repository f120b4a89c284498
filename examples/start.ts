import { startComplaintForm } from "./complaintForm";

const { SERVER_URL = "http://127.0.0.1:3000", SHOP_KEY, FORM_PORT = "3100" } = process.env;
if (!SHOP_KEY) {
  console.error("Set SHOP_KEY to the key that `complaint-tracker shops add` showed.");
  process.exit(1);
}

const { url } = await startComplaintForm({
  serverUrl: SERVER_URL.replace(/\/+$/, ""),
  shopKey: SHOP_KEY,
  port: Number(FORM_PORT),
});
console.log(`The shop's complaint form is at ${url}`);
