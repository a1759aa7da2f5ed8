import type { OpenCase } from "../ceph/case";
import type { HistoryEntry } from "../ceph/history";
import { LANDMARK_CODES } from "../ceph/landmarks";
import { calibrationToRow } from "./model/calibration";
import { caseToRow } from "./model/case";
import { entryToRow } from "./model/historyEntry";
import { pointToRow } from "./model/landmarkPoint";
import type { RowChange, Rows } from "./tables";

type Maybe<T> = T | null | undefined;

/** Cases are never changed in place, so a part that is the same object needs no write. */
function changed<Table extends keyof Rows, Part>(
  table: Table,
  before: Maybe<Part>,
  after: Maybe<Part>,
  toRow: (part: Part) => Rows[Table],
): RowChange[] {
  if ((before ?? null) === (after ?? null)) return [];
  return [
    { table, before: before ? toRow(before) : undefined, after: after ? toRow(after) : undefined },
  ];
}

const bySeq = (open: OpenCase | null): Map<number, HistoryEntry> =>
  new Map(open?.history.map((entry) => [entry.seq, entry]));

/** The rows to write to turn one state of a case into another. Null is no case at all. */
export function caseChanges(
  id: string,
  before: OpenCase | null,
  after: OpenCase | null,
): RowChange[] {
  const [old, fresh] = [bySeq(before), bySeq(after)];
  return [
    ...changed("cases", before, after, caseToRow),
    ...changed("calibrations", before?.calibration, after?.calibration, (part) =>
      calibrationToRow(id, part),
    ),
    ...LANDMARK_CODES.flatMap((code) =>
      changed("landmark_points", before?.landmarks[code], after?.landmarks[code], (part) =>
        pointToRow(id, code, part),
      ),
    ),
    ...[...new Set([...old.keys(), ...fresh.keys()])].flatMap((seq) =>
      changed("history_entries", old.get(seq), fresh.get(seq), (part) => entryToRow(id, part)),
    ),
  ];
}
