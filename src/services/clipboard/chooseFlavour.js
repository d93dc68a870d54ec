const LONE_LINK = /^\s*[a-z][a-z0-9+.-]*:\/\/\S+\s*$/i;

/**
 * Whether a copy that holds an image too is really its text. Documents and spreadsheets add a
 * picture of the copied text; browsers add the address of the copied picture.
 */
export const isMainlyText = (text) => text !== "" && !LONE_LINK.test(text);
