/** A minimal RGB canvas with a PNG encoder, for the demo's pictures. */
import { crc32, deflateSync } from "node:zlib";

export type Rgb = readonly [number, number, number];
export type Point = readonly [number, number];

const PNG_SIGNATURE = Buffer.from("89504e470d0a1a0a", "hex");

function encodeChunk(type: string, data: Buffer): Buffer {
  const chunk = Buffer.concat([Buffer.alloc(4), Buffer.from(type), data, Buffer.alloc(4)]);
  chunk.writeUInt32BE(data.length, 0);
  chunk.writeUInt32BE(crc32(chunk.subarray(4, -4)), chunk.length - 4);
  return chunk;
}

export class Raster {
  /** PNG scanlines: each starts with a filter type byte of 0. */
  private readonly scanlines: Buffer;

  constructor(
    readonly width: number,
    readonly height: number,
  ) {
    this.scanlines = Buffer.alloc((1 + 3 * width) * height);
  }

  fillRect([left, top]: Point, [width, height]: Point, color: Rgb): void {
    const start = Math.max(0, Math.round(left));
    const end = Math.min(this.width, Math.round(left + width));
    const pattern = Buffer.from(color);
    for (let y = Math.max(0, Math.round(top)); y < Math.min(this.height, top + height); y += 1) {
      const offset = y * (1 + 3 * this.width) + 1;
      if (end > start) this.scanlines.fill(pattern, offset + 3 * start, offset + 3 * end);
    }
  }

  drawLine([x0, y0]: Point, [x1, y1]: Point, width: number, color: Rgb): void {
    const stepCount = Math.ceil(Math.hypot(x1 - x0, y1 - y0)) || 1;
    for (let step = 0; step <= stepCount; step += 1) {
      const [x, y] = [x0 + ((x1 - x0) * step) / stepCount, y0 + ((y1 - y0) * step) / stepCount];
      this.fillRect([x - width / 2, y - width / 2], [width, width], color);
    }
  }

  encodePng(): Uint8Array {
    const header = Buffer.from([0, 0, 0, 0, 0, 0, 0, 0, 8, 2, 0, 0, 0]);
    header.writeUInt32BE(this.width, 0);
    header.writeUInt32BE(this.height, 4);
    return Buffer.concat([
      PNG_SIGNATURE,
      encodeChunk("IHDR", header),
      encodeChunk("IDAT", deflateSync(this.scanlines)),
      encodeChunk("IEND", Buffer.alloc(0)),
    ]);
  }
}
