import { button } from "./app.js";

export async function askToPair(phone) {
  await button(phone, "Use as keyboard for tablet").click();
  await button(phone, "Browser tablet").click();
}

export async function shownCode(tablet) {
  const boxes = tablet.getByRole("img", { name: /^Code \d/ });
  return (await boxes.getAttribute("aria-label")).replace(/\D/g, "");
}

/** Pairs a phone that shows the Mac list, and gives the code that it took. */
export async function pair(phone, tablet) {
  await askToPair(phone);
  const code = await shownCode(tablet);
  await phone.getByLabel("Pairing code").fill(code);
  await phone.getByRole("region", { name: "Trackpad" }).waitFor();
  return code;
}
