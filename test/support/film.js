import bwip from "bwip-js";
import { scratchFile } from "./scratch.js";

const [WIDTH, HEIGHT] = [640, 480];
const PIXELS_PER_MODULE = 2;
const [INK, PAPER, CARDBOARD] = [20, 235, 120];
const LABEL = { left: 140, top: 150, right: 500, bottom: 330 };

function frameOf(barcodes) {
  const luma = Buffer.alloc(WIDTH * HEIGHT, CARDBOARD);
  const [blue, red] = [108, 146].map((tint) => Buffer.alloc((WIDTH * HEIGHT) / 4, tint));
  const paint = (plane, scale, { left, top, right, bottom }, value) => {
    for (let y = top / scale; y < bottom / scale; y += 1) {
      plane.fill(value, (y * WIDTH + left) / scale, (y * WIDTH + right) / scale);
    }
  };
  if (barcodes.length > 0) {
    paint(luma, 1, LABEL, PAPER);
    for (const plane of [blue, red]) paint(plane, 2, LABEL, 128);
  }
  const pitch = Math.floor((LABEL.bottom - LABEL.top - 16) / barcodes.length);
  barcodes.forEach((barcode, row) => {
    const widths = bwip.raw(barcode)[0].sbs.map((modules) => modules * PIXELS_PER_MODULE);
    const top = LABEL.top + 16 + row * pitch;
    let left = (WIDTH - widths.reduce((sum, width) => sum + width)) / 2;
    widths.forEach((width, at) => {
      if (at % 2 === 0)
        paint(luma, 1, { left, top, right: left + width, bottom: top + pitch - 16 }, INK);
      left += width;
    });
  });
  return Buffer.concat([Buffer.from("FRAME\n"), luma, blue, red]);
}

/** A y4m film for Chromium's fake camera. Each scene is a label's barcodes, shown for `sceneMs`. */
export function filmOf(scenes, sceneMs, framesPerScene = 3) {
  const header = `YUV4MPEG2 W${WIDTH} H${HEIGHT} F${1000 * framesPerScene}:${sceneMs} Ip A1:1 C420jpeg\n`;
  const frames = scenes.flatMap((barcodes) => Array(framesPerScene).fill(frameOf(barcodes)));
  return scratchFile("camera.y4m", Buffer.concat([Buffer.from(header), ...frames]));
}
