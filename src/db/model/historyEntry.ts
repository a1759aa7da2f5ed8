import { Model } from "@nozbe/watermelondb";
import type { HistoryEntry } from "../../ceph/history";
import type { Flag } from "./columns";

export class HistoryEntryModel extends Model {
  static table = "history_entries";
}

export interface EntryRow extends Pick<HistoryEntry, "seq" | "kind" | "code"> {
  id: string;
  case_id: string;
  before: string | null;
  after: string | null;
  undone: Flag;
}

export const entryToRow = (caseId: string, entry: HistoryEntry): EntryRow => ({
  ...entry,
  id: `${caseId}_${entry.seq}`,
  case_id: caseId,
  before: entry.before && JSON.stringify(entry.before),
  after: entry.after && JSON.stringify(entry.after),
});

export const entryFromRow = ({ seq, kind, code, before, after, undone }: EntryRow): HistoryEntry =>
  ({
    seq,
    kind,
    code,
    before: before && JSON.parse(before),
    after: after && JSON.parse(after),
    undone: Boolean(undone),
  }) as HistoryEntry;
