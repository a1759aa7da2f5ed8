import { useIsFocused } from "@react-navigation/native";
import { type FC, memo, useEffect } from "react";
import { useAppSelector } from "../hook";
import { selectActiveCase } from "../redux/selectors";
import type { CaseScreenProps, Routes, ScreenProps } from "./routes";

/** Hands a screen the active case. A screen that is behind another catches up when it returns. */
export function withCase<Name extends keyof Routes>(
  Screen: FC<CaseScreenProps<Name>>,
): FC<ScreenProps<Name>> {
  const Shown = memo(Screen);
  return function CaseScreen(props) {
    const focused = useIsFocused();
    const traced = useAppSelector(
      selectActiveCase,
      (a, b) => a === b || (!focused && a?.id === b?.id),
    );
    // A browser's Forward button can lead to a case that has since been deleted.
    const stranded = focused && !traced;
    const { navigation } = props;
    useEffect(() => {
      if (stranded) navigation.popToTop();
    }, [navigation, stranded]);
    return traced ? <Shown key={traced.id} {...props} traced={traced} /> : null;
  };
}
