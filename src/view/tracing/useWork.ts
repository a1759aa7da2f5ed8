import { createContext, use } from "react";
import type { OpenCase } from "../../ceph/case";
import type { LandmarkCode } from "../../ceph/landmarks";

interface Work {
  traced: OpenCase;
  /** In Quick trace, the landmark that the last lift placed. */
  justPlaced: LandmarkCode | null;
  /** The landmark that the arrows would move. */
  subject: LandmarkCode;
}

/** Takes an edit straight to the parts that show it, past the layout that holds them. */
export const WorkContext = createContext<Work | null>(null);
export const useWork = (): Work => use(WorkContext)!;
