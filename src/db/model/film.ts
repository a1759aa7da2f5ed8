import { Model } from "@nozbe/watermelondb";
import type { Film } from "../../ceph/case";

export class FilmModel extends Model {
  static table = "films";
}

export interface FilmRow extends Omit<Film, "filePath"> {
  file_path: string;
}

export const filmToRow = ({ filePath, ...rest }: Film): FilmRow => ({
  ...rest,
  file_path: filePath,
});

export const filmFromRow = (row: FilmRow): Film => ({
  id: row.id,
  filePath: row.file_path,
  width: row.width,
  height: row.height,
  mime: row.mime,
  sha256: row.sha256,
  orientation: row.orientation,
});
