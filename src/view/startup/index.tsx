import type { FC } from "react";
import type { FallbackProps } from "react-error-boundary";
import { ActivityIndicator } from "react-native";
import { palette } from "../../assets/colors";
import { AppText } from "../../components/appText";
import { Button } from "../../components/button";
import { EmptyState } from "../../components/emptyState";
import { Screen } from "../../components/screen";
import { ScreenHeader } from "../../components/screenHeader";
import type { Startup } from "../../hook/useStartup";
import { causeOf } from "../../redux/problems";

const SPINNER = <ActivityIndicator aria-label="Loading" size="large" color={palette.green} />;

const Cause: FC<{ text: string }> = ({ text }) => (
  <AppText variant="caption" centred selectable>
    {text}
  </AppText>
);

export const StartupScreen: FC<{ startup: Startup }> = ({ startup }) => (
  <Screen>
    {startup.phase === "failed" ? (
      <EmptyState
        icon="alert-circle-outline"
        title="Your cases can't be opened"
        message="Nothing has been changed or deleted. Check that this device has free space and lets Acetate store data, then open Acetate again."
      >
        <Cause text={startup.cause} />
      </EmptyState>
    ) : startup.phase === "upgrading" ? (
      <EmptyState
        picture={SPINNER}
        title="Updating your cases"
        message="This happens once, and with thousands of cases can take a minute. Closing Acetate meanwhile loses nothing."
      />
    ) : (
      <EmptyState
        icon="browsers-outline"
        title="Acetate is open elsewhere"
        message="Close the other tab or window, and this one will take over."
      />
    )}
  </Screen>
);

export interface LoadingScreenProps {
  failure?: { cause: string; retry(): Promise<void> };
}

export const LoadingScreen: FC<LoadingScreenProps> = ({ failure }) => (
  <Screen>
    <ScreenHeader title="Acetate" />
    {failure ? (
      <EmptyState
        icon="cloud-offline-outline"
        title="Acetate has not finished loading"
        message="It needs a connection on its first visit, and none after that. Your cases are safe."
      >
        <Button title="Try again" onPress={failure.retry} />
        <Cause text={failure.cause} />
      </EmptyState>
    ) : (
      <EmptyState picture={SPINNER} title="Loading" message="This screen will open in a moment." />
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
      <Cause text={causeOf(error)} />
    </EmptyState>
  </Screen>
);
