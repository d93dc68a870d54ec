import { chromium } from "playwright-core";
import { findChromium } from "../../tools/launcher/chromium.js";

/** A headless Chromium that talks to nothing but the pages it is sent to. */
export const launchBrowser = () =>
  chromium.launch({
    executablePath: findChromium(),
    args: ["--disable-quic", "--disable-background-networking", "--disable-component-update"],
  });
