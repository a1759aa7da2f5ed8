import type { OpenCase } from "../ceph/case";
import type { RootState } from "./store";
import { isUnsaved } from "./workSlice";

export const selectActiveCase = ({ work }: RootState): OpenCase | undefined =>
  work.activeId ? work.held[work.activeId]?.edited : undefined;

export const selectHasUnsavedCases = ({ work }: RootState): boolean =>
  Object.values(work.held).some(isUnsaved);
