import { useEffect, useImperativeHandle, useRef } from "react";
import { StyleSheet, View } from "react-native";
import { CANVAS_OPTIONS } from "@/src/services/bridge/PictureSink";

const LAYER = { position: "absolute", left: 0, top: 0, transformOrigin: "0 0" };
const PICTURE = { ...LAYER, width: "100%", height: "100%", objectFit: "contain" };
const CURSOR = { ...LAYER, visibility: "hidden", willChange: "transform" };

function resize(canvas, { width, height }) {
  // Setting a size clears the canvas, even when it is the same.
  if (canvas.width !== width || canvas.height !== height) Object.assign(canvas, { width, height });
}

/** The Mac's cursor has premultiplied colours, and a canvas takes straight ones. */
function toImageData({ width, height, rgba }) {
  const pixels = new Uint8ClampedArray(rgba);
  for (let at = 0; at < pixels.length; at += 4) {
    const gain = pixels[at + 3] && 255 / pixels[at + 3];
    for (let channel = 0; channel < 3; channel++) pixels[at + channel] *= gain;
  }
  return new ImageData(pixels, width, height);
}

function placeCursor(canvas, { shape, spot }) {
  const shown = spot && shape?.visible && shape.width > 0 && shape.height > 0;
  canvas.style.visibility = shown ? "visible" : "hidden";
  if (!shown) return;
  const left = spot.x - shape.hotX * spot.scale;
  const top = spot.y - shape.hotY * spot.scale;
  canvas.style.transform = `translate(${left}px, ${top}px) scale(${spot.scale})`;
}

/** The Mac's picture and cursor. It keeps the last picture until a sink has a newer one. */
export default function PictureView({ ref, sink }) {
  const pictureRef = useRef(null);
  const cursorRef = useRef(null);

  useEffect(() => {
    if (!sink) return undefined;
    const canvas = pictureRef.current;
    const context = canvas.getContext("2d", CANVAS_OPTIONS);
    const draw = () => {
      resize(canvas, sink);
      context.drawImage(sink.picture, 0, 0);
    };
    if (sink.picture) draw();
    return sink.on("picture", draw);
  }, [sink]);

  useImperativeHandle(ref, () => {
    const cursor = { shape: null, spot: null };
    return {
      setViewport({ x, y, width, height }) {
        Object.assign(pictureRef.current.style, {
          transform: `translate(${x}px, ${y}px)`,
          width: `${width}px`,
          height: `${height}px`,
        });
      },
      setCursorShape(shape) {
        cursor.shape = shape;
        if (shape.width > 0 && shape.height > 0) {
          resize(cursorRef.current, shape);
          cursorRef.current.getContext("2d").putImageData(toImageData(shape), 0, 0);
        }
        placeCursor(cursorRef.current, cursor);
      },
      setCursor(spot) {
        cursor.spot = spot;
        placeCursor(cursorRef.current, cursor);
      },
    };
  }, []);

  return (
    <View style={styles.frame}>
      <canvas ref={pictureRef} role="img" aria-label="Mac screen" style={PICTURE} />
      <canvas ref={cursorRef} data-testid="mac-cursor" aria-hidden style={CURSOR} />
    </View>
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
