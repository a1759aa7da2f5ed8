import { DarkTheme, type LinkingOptions, NavigationContainer } from "@react-navigation/native";
import { createStackNavigator, type StackNavigationOptions } from "@react-navigation/stack";
import type { FC } from "react";
import { palette } from "../assets/colors";
import { CaseListScreen } from "../view/caseList";
import { later, LaterLoader } from "./later";
import type { Routes } from "./routes";

const Stack = createStackNavigator<Routes>();

const NewCase = later("NewCase");
const Tracing = later("Tracing");
const Calibration = later("Calibration");
const Results = later("Results");
const MoreAnalyses = later("MoreAnalyses");
const Measurement = later("Measurement");
const Compare = later("Compare");
const Glossary = later("Glossary");

const theme = { ...DarkTheme, colors: { ...DarkTheme.colors, background: palette.screen } };
/** In a browser, lists scroll only inside a card that is held to the window's height. */
const everyScreen: StackNavigationOptions = { headerShown: false, cardStyle: { flex: 1 } };
/** The iOS swipe back would take touches from the film's left edge. */
const withFilm: StackNavigationOptions = { gestureEnabled: false };
const asSheet: StackNavigationOptions = { presentation: "transparentModal", animation: "none" };

export interface RouterProps {
  linking?: LinkingOptions<Routes>;
}

export const Router: FC<RouterProps> = ({ linking }) => (
  <LaterLoader>
    <NavigationContainer theme={theme} linking={linking} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={everyScreen}>
        <Stack.Screen name="Cases" component={CaseListScreen} />
        <Stack.Screen name="NewCase" component={NewCase} />
        <Stack.Screen name="Tracing" component={Tracing} options={withFilm} />
        <Stack.Screen name="Calibration" component={Calibration} options={withFilm} />
        <Stack.Screen name="Results" component={Results} />
        <Stack.Screen name="MoreAnalyses" component={MoreAnalyses} />
        <Stack.Screen name="Measurement" component={Measurement} options={withFilm} />
        <Stack.Screen name="Compare" component={Compare} options={withFilm} />
        <Stack.Screen name="Glossary" component={Glossary} options={asSheet} />
      </Stack.Navigator>
    </NavigationContainer>
  </LaterLoader>
);
