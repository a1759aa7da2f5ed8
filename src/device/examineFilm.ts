import type { Device } from ".";
import type { Film } from "../ceph/case";
import { damaged } from "../ceph/film/containers";
import { filmIdOf } from "../ceph/film/identity";
import { inspectFilm } from "../ceph/film/inspect";
import { turnedSize } from "../ceph/film/orientation";

/** Describes an image as a film, storing nothing. Throws a Refusal if it can't be one. */
export async function examineFilm(device: Device, bytes: Uint8Array): Promise<Film> {
  const { mime, orientation, bare } = inspectFilm(bytes);
  const [sha256, stored] = await Promise.all([
    device.sha256(bytes),
    device.imageSize(bare, mime).catch(() => Promise.reject(damaged())),
  ]);
  return {
    id: filmIdOf(sha256),
    filePath: `${sha256}.${mime === "image/png" ? "png" : "jpg"}`,
    ...turnedSize(stored, orientation),
    mime,
    sha256,
    orientation,
  };
}
