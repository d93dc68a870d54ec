/**
 * Listens on the usual port, or on a free one if that is taken. The usual one matters because a
 * browser keeps its saved Macs and settings for each port, and a saved Mac has a port.
 */
export async function onUsualPort(port, listen) {
  try {
    return await listen(port);
  } catch (error) {
    if (error.code !== "EADDRINUSE") throw error;
    return listen(0);
  }
}
