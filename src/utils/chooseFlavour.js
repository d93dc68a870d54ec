const LONE_LINK = /^\s*[a-z][a-z0-9+.-]*:\/\/\S+\s*$/i;
const MAX_LINK_LENGTH = 8192;

/**
 * Whether a copy that holds an image too is really its text. Documents and spreadsheets add a
 * picture of the copied text; browsers add the address of the copied picture.
 */
export const isMainlyText = (text) =>
  text !== "" && (text.length > MAX_LINK_LENGTH || !LONE_LINK.test(text));
