/** The Bonjour type under which a tablet with a session announces itself. */
export const COMPANION_SERVICE = "_macscreenpad._tcp";
export const CODE_DIGITS = 4;

// What each end of a `CompanionChannel` offers, as data, for the browser build's bridge.
export const TABLET_METHODS = ["listen", "allowPairing", "unpair", "send", "close"];
export const PHONE_METHODS = ["connect", "submitCode", "send", "close"];
export const COMPANION_EVENTS = ["link", "message"];
