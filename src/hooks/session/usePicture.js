import { useEffect, useRef } from "react";

// Below this the cursor of a desktop shrunk onto a phone is too small to follow.
const SMALLEST_CURSOR_SCALE = 0.6;

/** Gives the ref for a PictureView, and steers its picture and cursor without a render. */
export default function usePicture(connection, { width, height }, insets) {
  const picture = useRef(null);

  useEffect(() => {
    const { session, input } = connection;
    let pictureWidth = 0;
    let position = null;

    const placeCursor = () => {
      const { remoteWidth, scale } = session.snapshot;
      if (!position || !remoteWidth) return;
      // Shapes come in the Mac's points, whatever the display's scale.
      const fit = (pictureWidth * scale) / remoteWidth;
      picture.current?.setCursor({ ...position, scale: Math.max(fit, SMALLEST_CURSOR_SCALE) });
    };
    const onViewport = ({ x, y, width, height }) => {
      pictureWidth = width;
      picture.current?.setViewport({ x, y, width, height });
      placeCursor();
    };
    const onCursor = (moved) => {
      position = moved;
      placeCursor();
    };
    const onShape = (shape) => picture.current?.setCursorShape(shape);

    if (connection.cursorShape) onShape(connection.cursorShape);
    const stops = [
      input.on("viewport", onViewport),
      input.on("cursor", onCursor),
      session.on("cursor", onShape),
    ];
    return () => stops.forEach((stop) => stop());
  }, [connection]);

  const { top, right, bottom, left } = insets;
  useEffect(() => {
    connection.input.setView({ width, height, insets: { top, right, bottom, left } });
  }, [connection, width, height, top, right, bottom, left]);

  return picture;
}
