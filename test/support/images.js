import { buf as crc32 } from "crc-32";
import { deflateSync } from "node:zlib";

const uint32 = (value) => Buffer.from(Uint32Array.of(value).buffer).reverse();

function chunk(type, data) {
  const body = Buffer.concat([Buffer.from(type), data]);
  return Buffer.concat([uint32(data.length), body, uint32(crc32(body))]);
}

const exif = (orientation, littleEndian) =>
  Buffer.from(
    littleEndian
      ? `49492a0008000000010012010300010000000${orientation}00000000000000`
      : `4d4d002a0000000800010112000300000001000${orientation}000000000000`,
    "hex",
  );

/** A grey PNG. With `pixels: false` it has only the header of one, for sizes past the limits. */
export function png(
  width,
  height,
  { shade = () => 90, depth = 8, orientation, pixels = true } = {},
) {
  const stride = 1 + (width * depth) / 8;
  const rows = Buffer.alloc(pixels ? stride * height : 0).map((_, at) =>
    at % stride === 0
      ? 0
      : shade(Math.floor((((at % stride) - 1) * 8) / depth), Math.floor(at / stride)),
  );
  return Buffer.concat([
    Buffer.from("89504e470d0a1a0a", "hex"),
    chunk("IHDR", Buffer.concat([uint32(width), uint32(height), Buffer.of(depth, 0, 0, 0, 0)])),
    ...(orientation ? [chunk("eXIf", exif(orientation))] : []),
    chunk("IDAT", deflateSync(rows)),
    chunk("IEND", Buffer.of()),
  ]);
}

export function withSegment(jpeg, marker, data) {
  const head = Buffer.of(0xff, marker, (data.length + 2) >> 8, data.length + 2);
  return Buffer.concat([jpeg.subarray(0, 2), head, data, jpeg.subarray(2)]);
}

export const withOrientation = (jpeg, orientation, littleEndian = false) =>
  withSegment(
    jpeg,
    0xe1,
    Buffer.concat([Buffer.from("Exif\0\0"), exif(orientation, littleEndian)]),
  );
