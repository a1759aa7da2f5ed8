import { Refusal } from "../ceph/refusal";
import { problemChanged } from "./noticeSlice";
import type { Thunk } from "./store";

/** How browsers, SQLite and phones say that there is no room. SQLite has then rolled back already. */
const NO_ROOM =
  /quota|cannot rollback|disk is full|SQLITE_FULL|ENOSPC|no space|enough space|out of space/i;

export function causeOf(error: unknown): string {
  if (error instanceof Refusal) return error.message;
  if (NO_ROOM.test(String(error))) return "Storage is full. Free some space on this device.";
  return (error instanceof Error && error.message) || String(error);
}

/** Runs work that can fail. A failure is shown under `title`, and gives null. */
export const reported =
  <Result>(title: string, work: Thunk<Promise<Result>>): Thunk<Promise<Result | null>> =>
  async (dispatch) => {
    try {
      return await dispatch(work);
    } catch (error) {
      dispatch(problemChanged({ title, cause: causeOf(error) }));
      return null;
    }
  };
