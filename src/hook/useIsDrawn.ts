import { useDeferredValue } from "react";

/** False in a screen's first frame, which need not wait for what can't be seen in it. */
export const useIsDrawn = (): boolean => useDeferredValue(true, false);
