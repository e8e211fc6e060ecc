/** The demo's photos and signatures, drawn in code. */
import { Raster, type Point, type Rgb } from "./raster";

const INK: Rgb = [0, 34, 124];
const STEEL: Rgb = [96, 108, 124];
const TIMBER: Rgb = [201, 158, 96];
const CONCRETE: Rgb = [186, 186, 180];
const ORANGE: Rgb = [236, 116, 20];
const RED: Rgb = [205, 40, 40];
const WHITE: Rgb = [255, 255, 255];

function createBackdrop(): Raster {
  const photo = new Raster(800, 600);
  for (let y = 0; y < 600; y += 4) {
    photo.fillRect([0, y], [800, 4], [140 + y / 7, 186 + y / 12, 232 + y / 40]);
  }
  for (let index = 0; index < 10; index += 1) {
    const height = 90 + ((index * 53) % 130);
    photo.fillRect([index * 82, 480 - height], [72, height], [168, 186, 206]);
  }
  photo.fillRect([0, 480], [800, 120], [139, 124, 104]);
  return photo;
}

function drawScaffold(photo: Raster): void {
  photo.fillRect([130, 70], [540, 440], [173, 98, 72]);
  for (const y of [110, 240, 370]) {
    for (const x of [175, 355, 535]) photo.fillRect([x, y], [90, 80], [52, 72, 98]);
    photo.fillRect([100, y + 90], [600, 16], TIMBER);
    photo.drawLine([100, y + 40], [700, y + 40], 6, CONCRETE);
  }
  for (const x of [110, 305, 495, 690]) photo.drawLine([x, 40], [x, 540], 9, CONCRETE);
  photo.drawLine([110, 470], [305, 210], 6, CONCRETE);
  photo.drawLine([690, 470], [495, 210], 6, CONCRETE);
  photo.fillRect([318, 420], [34, 54], [34, 150, 84]);
}

function drawSlabEdge(photo: Raster, hasGap: boolean): void {
  photo.fillRect([0, 440], [800, 160], CONCRETE);
  for (const x of [60, 290, 520, 750]) photo.drawLine([x, 200], [x, 460], 14, STEEL);
  const spans: Point[] = hasGap
    ? [
        [0, 290],
        [520, 800],
      ]
    : [[0, 800]];
  for (const [start, end] of spans) {
    for (const y of [230, 325]) photo.drawLine([start, y], [end, y], 12, ORANGE);
    photo.fillRect([start, 410], [end - start, 34], TIMBER);
  }
  if (hasGap) photo.drawLine([290, 325], [500, 530], 12, ORANGE);
}

function drawWorkArea(photo: Raster): void {
  photo.fillRect([0, 440], [800, 160], CONCRETE);
  for (const x of [70, 290]) {
    photo.fillRect([x, 180], [210, 290], STEEL);
    photo.fillRect([x + 10, 190], [190, 240], [44, 104, 76]);
  }
  photo.fillRect([590, 350], [72, 180], RED);
  photo.fillRect([590, 410], [72, 50], WHITE);
  photo.fillRect([612, 320], [28, 30], STEEL);
  photo.drawLine([626, 322], [680, 304], 9, STEEL);
}

const SCENES = {
  scaffold: drawScaffold,
  openEdge: (photo: Raster): void => drawSlabEdge(photo, true),
  guardedEdge: (photo: Raster): void => drawSlabEdge(photo, false),
  workArea: drawWorkArea,
};

export type Scene = keyof typeof SCENES;

export function drawPhoto(scene: Scene): Uint8Array {
  const photo = createBackdrop();
  SCENES[scene](photo);
  return photo.encodePng();
}

/** One loop for each letter of `name`, so that each person has their own signature. */
export function drawSignature(name: string): Uint8Array {
  const signature = new Raster(900, 500);
  signature.fillRect([0, 0], [900, 500], WHITE);
  const heights = [...name].map((letter) =>
    letter < "a" ? 230 : 30 + (letter.charCodeAt(0) % 5) * 22,
  );
  let previous: Point | undefined;
  for (let position = 0; position < heights.length; position += 0.02) {
    const angle = position * 2 * Math.PI;
    const rise = ((heights[Math.floor(position)] ?? 0) * (1 - Math.cos(angle))) / 2;
    const x = 90 + (position * 660) / heights.length + 26 * Math.sin(angle) + rise * 0.3;
    const point: Point = [x, 350 - rise - position * 4];
    signature.drawLine(previous ?? point, point, 6, INK);
    previous = point;
  }
  signature.drawLine([130, 400], [780, 350], 5, INK);
  return signature.encodePng();
}
