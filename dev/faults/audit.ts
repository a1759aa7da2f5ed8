import { LANDMARK_CODES } from "../../src/ceph/landmarks";
import type { Disk } from "../driver/disk";

/** Everything that is half made, or left behind, in a store whose cases were all complete. */
export function damageIn(disk: Disk): string[] {
  const damage: string[] = [];
  for (const { id, label, film_id } of disk.cases) {
    const own = <Row extends { case_id: string }>(rows: Row[]): Row[] =>
      rows.filter((row) => row.case_id === id);
    const film = disk.films.find((row) => row.id === film_id);
    if (!film || !disk.files.includes(film.file_path)) damage.push(`${label} has no film`);
    if (
      own(disk.landmark_points).length !== LANDMARK_CODES.length ||
      own(disk.calibrations).length !== 1
    )
      damage.push(`${label} is half made`);

    const last = own(disk.history_entries)
      .sort((a, b) => a.seq - b.seq)
      .at(-1);
    const point = own(disk.landmark_points).find(({ code }) => code === last?.code);
    if (last && JSON.parse(last.after!).x !== point?.x)
      damage.push(`${label} disagrees with its history`);
  }
  const ids = new Set(disk.cases.map(({ id }) => id));
  const parts = [...disk.landmark_points, ...disk.calibrations, ...disk.history_entries];
  if (parts.some((row) => !ids.has(row.case_id))) damage.push("rows have no case");
  if (disk.films.some(({ id }) => !disk.cases.some((row) => row.film_id === id)))
    damage.push("a film has no case");
  if (disk.files.some((name) => !disk.films.some((row) => row.file_path === name)))
    damage.push("a file has no film");
  return damage;
}
