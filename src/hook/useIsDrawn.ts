import { useDeferredValue } from "react";

/** False in a screen's first frame, so that parts that are out of sight or secondary can follow it. */
export const useIsDrawn = (): boolean => useDeferredValue(true, false);
