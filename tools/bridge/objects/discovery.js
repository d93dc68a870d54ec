import { BonjourBrowser } from "../bonjour.js";

/** Reports the services of one type, until the page releases it. */
export function discoveryObject(page, { noticeboard, bonjour }) {
  const report = (event, payload) => page.emit(event, payload);
  let stopWatching = null;
  let browser = null;
  return {
    methods: {
      start(type) {
        if (stopWatching) return;
        report("status", "ready");
        stopWatching = noticeboard.watch(type, report);
        if (!bonjour) return;
        browser = new BonjourBrowser(type);
        for (const event of ["found", "lost", "status"]) {
          browser.on(event, (payload) => report(event, payload));
        }
      },
    },
    dispose() {
      stopWatching?.();
      return browser?.close();
    },
  };
}
