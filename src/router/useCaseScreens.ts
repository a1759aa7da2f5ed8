import { useEffect, useState } from "react";
import { useErrorBoundary } from "react-error-boundary";
import type * as CaseScreens from "./caseScreens";

/** The screens of a case, and their libraries, load behind the case list so that it need not wait. */
export function useCaseScreens(): typeof CaseScreens | undefined {
  const [screens, setScreens] = useState<typeof CaseScreens>();
  const { showBoundary } = useErrorBoundary();
  useEffect(() => void import("./caseScreens").then(setScreens, showBoundary), [showBoundary]);
  return screens;
}
