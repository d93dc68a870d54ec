import { useImperativeHandle, useState } from "react";
import { StyleSheet } from "react-native";
import MacStream, { NativePictureView } from "@/modules/mac-stream";

function createControls(native) {
  let shape = null;
  let spot = null;

  function placeCursor() {
    if (!shape?.visible || !spot) return native.setCursorFrame(0, 0, 0, 0);
    const { x, y, scale } = spot;
    const { hotX, hotY, width, height } = shape;
    native.setCursorFrame(x - hotX * scale, y - hotY * scale, width * scale, height * scale);
  }

  return {
    setViewport: ({ x, y, width, height }) => native.setPictureFrame(x, y, width, height),
    setCursorShape(next) {
      shape = next.width > 0 && next.height > 0 ? next : null;
      if (shape) native.setCursorImage(shape.width, shape.height, shape.rgba);
      placeCursor();
    },
    setCursor(next) {
      spot = next;
      placeCursor();
    },
  };
}

/** The Mac's picture and cursor. It keeps the last picture until a sink has a newer one. */
export default function PictureView({ ref, sink }) {
  const [placement] = useState(() => new MacStream.Placement());
  useImperativeHandle(ref, () => createControls(placement), [placement]);

  return (
    <NativePictureView
      role="img"
      aria-label="Mac screen"
      sink={sink?.native ?? null}
      placement={placement}
      style={styles.frame}
    />
  );
}

const styles = StyleSheet.create({
  frame: {
    position: "absolute",
    inset: 0,
    overflow: "hidden",
    backgroundColor: "black",
    pointerEvents: "none",
  },
});
