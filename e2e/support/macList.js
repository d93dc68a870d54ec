export const EMPTY_STATE =
  "No Macs found. Make sure Screen Sharing is on and you are on the same Wi-Fi.";

export const button = (page, name) => page.getByRole("button", { name, exact: true });
export const field = (page, name) => page.getByLabel(name, { exact: true });
export const macRow = (page, name) => button(page, new RegExp(`^${name},`));

export async function addMac(page, { name, host, port }) {
  await button(page, "Add by address").click();
  await field(page, "Name").fill(name);
  await field(page, "Host").fill(host);
  await field(page, "Port").fill(String(port));
  await button(page, "Save").click();
}

/** Everything that the page has stored, as one text. */
export const storedText = (page) =>
  page.evaluate(() =>
    JSON.stringify([{ ...localStorage }, { ...sessionStorage }, document.cookie]),
  );
