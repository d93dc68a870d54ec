// Redraws the icon and splash pictures in assets/: a Mac window with a pointer.
import { writeFileSync } from "node:fs";
import { Path2D, createCanvas } from "@napi-rs/canvas";

const SIDE = 1024;
const POINTER = new Path2D("M0 0 V232 L58 180 L98 270 L142 250 L103 162 H178 Z");

function drawMark(pen) {
  pen.fillStyle = pen.strokeStyle = "white";
  pen.lineJoin = pen.lineCap = "round";
  pen.lineWidth = 40;
  pen.beginPath();
  pen.roundRect(-360, -265, 720, 530, 84);
  pen.moveTo(-360, -160);
  pen.lineTo(360, -160);
  pen.stroke();
  for (const x of [-278, -220, -162]) {
    pen.beginPath();
    pen.arc(x, -212, 16, 0, 2 * Math.PI);
    pen.fill();
  }
  pen.translate(-72, -84);
  pen.lineWidth = 18;
  pen.fill(POINTER);
  pen.stroke(POINTER);
}

function draw(name, { scale, hasGround }) {
  const canvas = createCanvas(SIDE, SIDE);
  const pen = canvas.getContext("2d");
  if (hasGround) {
    const ground = pen.createLinearGradient(0, 0, SIDE, SIDE);
    ground.addColorStop(0, "#013480");
    ground.addColorStop(1, "#177fc0");
    pen.fillStyle = ground;
    pen.fillRect(0, 0, SIDE, SIDE);
  }
  pen.translate(SIDE / 2, SIDE / 2);
  pen.scale(scale, scale);
  drawMark(pen);
  writeFileSync(new URL(`../assets/${name}.png`, import.meta.url), canvas.toBuffer("image/png"));
}

draw("icon", { scale: 1, hasGround: true });
// Android masks both of these to a circle.
draw("icon-foreground", { scale: 0.62, hasGround: false });
draw("splash", { scale: 1.1, hasGround: false });
