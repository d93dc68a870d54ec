import { button } from "./app.js";

export const EMPTY_STATE =
  "No Macs found. Make sure Screen Sharing is on and you are on the same Wi-Fi.";

export const field = (page, name) => page.getByLabel(name, { exact: true });
export const macRow = (page, name) => button(page, new RegExp(`^${name},`));

export async function addMac(page, { name, host, port }) {
  await button(page, "Add by address").click();
  await field(page, "Name").fill(name);
  await field(page, "Host").fill(host);
  await field(page, "Port").fill(String(port));
  await button(page, "Save").click();
}

/** Signs in with Remember on, to a Mac that has not yet been asked what to show. */
export async function signIn(page, name, { user, password }) {
  await macRow(page, name).click();
  await field(page, "Username").fill(user);
  await field(page, "Password").fill(password);
  await page.getByRole("switch", { name: "Remember on this device" }).click();
  await button(page, "Connect").click();
  await button(page, "Continue").click();
}

/** Everything that the page has stored, as one text. */
export const storedText = (page) =>
  page.evaluate(() =>
    JSON.stringify([{ ...localStorage }, { ...sessionStorage }, document.cookie]),
  );
