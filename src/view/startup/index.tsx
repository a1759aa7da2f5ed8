import type { FC } from "react";
import type { FallbackProps } from "react-error-boundary";
import { AppText } from "../../components/appText";
import { Button } from "../../components/button";
import { EmptyState } from "../../components/emptyState";
import { Screen } from "../../components/screen";
import type { Startup } from "../../hook/useStartup";
import { causeOf } from "../../redux/problems";

export const StartupScreen: FC<{ startup: Startup }> = ({ startup }) => (
  <Screen>
    {startup.phase === "failed" ? (
      <EmptyState
        icon="alert-circle-outline"
        title="Your cases can't be opened"
        message="Nothing has been changed or deleted. Check that this device has free space and lets Acetate store data, then open Acetate again."
      >
        <AppText variant="caption" centred selectable>
          {startup.cause}
        </AppText>
      </EmptyState>
    ) : (
      <EmptyState
        icon="browsers-outline"
        title="Acetate is open elsewhere"
        message="Close the other tab or window, and this one will take over."
      />
    )}
  </Screen>
);

export const CrashScreen: FC<FallbackProps> = ({ error, resetErrorBoundary }) => (
  <Screen>
    <EmptyState
      icon="alert-circle-outline"
      title="This screen can't be shown"
      message="Your cases and your latest edits are safe."
    >
      <Button title="Back to cases" onPress={() => resetErrorBoundary()} />
      <AppText variant="caption" centred selectable>
        {causeOf(error)}
      </AppText>
    </EmptyState>
  </Screen>
);
