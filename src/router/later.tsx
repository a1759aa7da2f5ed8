import { createContext, type FC, type ReactNode, use, useEffect, useState } from "react";
import { causeOf } from "../redux/problems";
import { LoadingScreen, type LoadingScreenProps } from "../view/startup";
import type { LaterScreens } from "./laterScreens";
import type { LaterRoute, ScreenProps } from "./routes";

interface Loading extends LoadingScreenProps {
  screens?: LaterScreens;
}

const LoadingContext = createContext<Loading>({});

/** Loads the other screens and their libraries behind the case list, so that it need not wait. */
export const LaterLoader: FC<{ children: ReactNode }> = ({ children }) => {
  const [loading, setLoading] = useState<Loading>({});
  useEffect(() => {
    async function load(): Promise<void> {
      try {
        const { screens, warmUp } = await import("./laterScreens");
        setLoading({ screens });
        setTimeout(warmUp);
      } catch (error) {
        setLoading({ failure: { cause: causeOf(error), retry: load } });
      }
    }
    // On a phone the import runs at once, so it waits for the list to be drawn.
    const timer = setTimeout(load);
    return () => clearTimeout(timer);
  }, []);
  return <LoadingContext value={loading}>{children}</LoadingContext>;
};

/** A screen that shows as soon as it has loaded. */
export function later<Name extends LaterRoute>(name: Name): FC<ScreenProps<Name>> {
  return function LaterScreen(props) {
    const { screens, failure } = use(LoadingContext);
    const Screen: FC<ScreenProps<Name>> | undefined = screens?.[name];
    return Screen ? <Screen {...props} /> : <LoadingScreen failure={failure} />;
  };
}
