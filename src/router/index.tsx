import { DarkTheme, type LinkingOptions, NavigationContainer } from "@react-navigation/native";
import { createStackNavigator, type StackNavigationOptions } from "@react-navigation/stack";
import type { FC } from "react";
import { palette } from "../assets/colors";
import { CaseListScreen } from "../view/caseList";
import { GlossaryScreen } from "../view/glossary";
import { NewCaseScreen } from "../view/newCase";
import { LoadingScreen } from "../view/startup";
import type { Routes } from "./routes";
import { useCaseScreens } from "./useCaseScreens";

const Stack = createStackNavigator<Routes>();

const theme = { ...DarkTheme, colors: { ...DarkTheme.colors, background: palette.screen } };
/** In a browser, lists scroll only inside a card that is held to the window's height. */
const everyScreen: StackNavigationOptions = { headerShown: false, cardStyle: { flex: 1 } };
/** The iOS swipe back would take touches from the film's left edge. */
const withFilm: StackNavigationOptions = { gestureEnabled: false };
const asSheet: StackNavigationOptions = { presentation: "transparentModal", animation: "none" };

export interface RouterProps {
  linking?: LinkingOptions<Routes>;
}

export const Router: FC<RouterProps> = ({ linking }) => {
  const screens = useCaseScreens();
  return (
    <NavigationContainer theme={theme} linking={linking} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={everyScreen}>
        <Stack.Screen name="Cases" component={CaseListScreen} />
        <Stack.Screen name="NewCase" component={NewCaseScreen} />
        <Stack.Screen
          name="Tracing"
          component={screens?.Tracing ?? LoadingScreen}
          options={withFilm}
        />
        <Stack.Screen
          name="Calibration"
          component={screens?.Calibration ?? LoadingScreen}
          options={withFilm}
        />
        <Stack.Screen name="Results" component={screens?.Results ?? LoadingScreen} />
        <Stack.Screen name="MoreAnalyses" component={screens?.MoreAnalyses ?? LoadingScreen} />
        <Stack.Screen
          name="Measurement"
          component={screens?.Measurement ?? LoadingScreen}
          options={withFilm}
        />
        <Stack.Screen
          name="Compare"
          component={screens?.Compare ?? LoadingScreen}
          options={withFilm}
        />
        <Stack.Screen name="Glossary" component={GlossaryScreen} options={asSheet} />
      </Stack.Navigator>
    </NavigationContainer>
  );
};
