import { useEffect, useRef } from "react";

// Below this the cursor of a desktop shrunk onto a phone is too small to follow.
const SMALLEST_CURSOR_SCALE = 0.6;

/** Gives the ref for a PictureView, and steers its picture and cursor without a render. */
export default function usePicture(connection, { width, height }, insets) {
  const picture = useRef(null);

  useEffect(() => {
    const { session, input } = connection;

    const showCursor = ({ x, y }) => {
      const { remoteWidth, scale } = session.snapshot;
      // Shapes come in the Mac's points, whatever the display's scale.
      const fit = remoteWidth && (input.viewport.width * scale) / remoteWidth;
      picture.current?.setCursor({ x, y, scale: Math.max(fit, SMALLEST_CURSOR_SCALE) });
    };
    const showViewport = ({ x, y, width, height }) => {
      picture.current?.setViewport({ x, y, width, height });
      showCursor(input.cursor);
    };
    const showShape = (shape) => picture.current?.setCursorShape(shape);

    if (connection.cursorShape) showShape(connection.cursorShape);
    if (input.viewport) showViewport(input.viewport);
    const stops = [
      input.on("viewport", showViewport),
      input.on("cursor", showCursor),
      session.on("cursor", showShape),
      // A new preset can leave the picture where it was, and still change the cursor's size.
      session.on("change", () => input.cursor && showCursor(input.cursor)),
    ];
    return () => stops.forEach((stop) => stop());
  }, [connection]);

  const { top, right, bottom, left } = insets;
  useEffect(() => {
    connection.input.setView({ width, height, insets: { top, right, bottom, left } });
  }, [connection, width, height, top, right, bottom, left]);

  return picture;
}
