import { DarkTheme, type LinkingOptions, NavigationContainer } from "@react-navigation/native";
import { createStackNavigator, type StackNavigationOptions } from "@react-navigation/stack";
import type { FC } from "react";
import { palette } from "../assets/colors";
import { CalibrationScreen } from "../view/calibration";
import { CaseListScreen } from "../view/caseList";
import { CompareScreen } from "../view/compare";
import { GlossaryScreen } from "../view/glossary";
import { MeasurementScreen } from "../view/measurement";
import { MoreAnalysesScreen } from "../view/moreAnalyses";
import { NewCaseScreen } from "../view/newCase";
import { ResultsScreen } from "../view/results";
import { TracingScreen } from "../view/tracing";
import type { Routes } from "./routes";
import { withCase } from "./withCase";

const Stack = createStackNavigator<Routes>();

const Tracing = withCase(TracingScreen);
const Calibration = withCase(CalibrationScreen);
const Results = withCase(ResultsScreen);
const MoreAnalyses = withCase(MoreAnalysesScreen);
const Measurement = withCase(MeasurementScreen);
const Compare = withCase(CompareScreen);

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
  <NavigationContainer theme={theme} linking={linking} documentTitle={{ enabled: false }}>
    <Stack.Navigator screenOptions={everyScreen}>
      <Stack.Screen name="Cases" component={CaseListScreen} />
      <Stack.Screen name="NewCase" component={NewCaseScreen} />
      <Stack.Screen name="Tracing" component={Tracing} options={withFilm} />
      <Stack.Screen name="Calibration" component={Calibration} options={withFilm} />
      <Stack.Screen name="Results" component={Results} />
      <Stack.Screen name="MoreAnalyses" component={MoreAnalyses} />
      <Stack.Screen name="Measurement" component={Measurement} options={withFilm} />
      <Stack.Screen name="Compare" component={Compare} options={withFilm} />
      <Stack.Screen name="Glossary" component={GlossaryScreen} options={asSheet} />
    </Stack.Navigator>
  </NavigationContainer>
);
