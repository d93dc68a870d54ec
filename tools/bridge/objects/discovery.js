import { BonjourBrowser } from "../bonjour.js";

const SCREEN_SHARING = "_rfb._tcp";

const announcement = ({ host, port, user, password }) => ({
  serviceName: "Practice Mac",
  host,
  port,
  addresses: [host],
  account: { username: user, password },
});

/** Reports the services of one type, until the page releases it. */
export function discoveryObject(page, { practiceMac, bonjour }) {
  let browser = null;
  return {
    methods: {
      start(type) {
        page.emit("status", "ready");
        if (practiceMac && type === SCREEN_SHARING) page.emit("found", announcement(practiceMac));
        if (!bonjour || browser) return;
        browser = new BonjourBrowser(type);
        for (const event of ["found", "lost", "status"]) {
          browser.on(event, (payload) => page.emit(event, payload));
        }
      },
    },
    dispose: () => browser?.close(),
  };
}
