import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { Profiler } from "react";
import {
  DeviceEventEmitter,
  Dimensions,
  Image,
  NativeModules,
  PixelRatio,
  Platform,
  StyleSheet,
} from "react-native";
import { getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { PRACTICE, sampleFile } from "../../dev/driver/samples";
import { createSqliteBridge } from "../standIns/sqliteBridge";

jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.setTimeout(120_000);

let device;
// WatermelonDB looks for its native module as it loads.
NativeModules.WMDatabaseBridge = createSqliteBridge(() => device.path);
const { App } = require("../../App");
const { createTestDevice } = require("../standIns/device");

const PATIENT = { timeout: 20_000 };
const TOUCH = { down: 1, move: 2, up: 3 };

async function press(...names) {
  for (const name of names) {
    const button = await screen.findByRole("button", { name }, PATIENT);
    await act(async () => fireEvent.press(button));
  }
}

/** Gives the canvas a size at which a point on screen is four pixels of the practice film. */
async function layOutFilm() {
  fireEvent(await screen.findByTestId("canvas", {}, PATIENT), "layout", {
    nativeEvent: { layout: { width: 400, height: 500 } },
  });
  await screen.findByTestId("film", {}, PATIENT);
}

/** Sends what the native gesture handler sends. */
function touch(phase, x, y, id = 0) {
  const { handlerTag } = getByGestureTestId("film-touches");
  const changedTouches = [{ id, x, y, absoluteX: x, absoluteY: y }];
  act(() =>
    DeviceEventEmitter.emit("onGestureHandlerEvent", {
      handlerTag,
      eventType: TOUCH[phase],
      changedTouches,
      allTouches: changedTouches,
      numberOfTouches: id + 1,
    }),
  );
}

async function openSample() {
  device.nextPick = sampleFile().buffer;
  await press("Open case file");
  await layOutFilm();
}

let commits;

beforeEach(async () => {
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });
  device = createTestDevice();
  if (Platform.OS === "android")
    device.saveToFolder = async (file) => device.sent.push({ ...file, toFolder: true }) > 0;
  render(
    <Profiler id="app" onRender={() => commits++}>
      <App device={device} />
    </Profiler>,
  );
  await screen.findByText("No cases yet", {}, PATIENT);
});

test("a case is made, a point is placed and nudged, and both reach SQLite", async () => {
  await press("New case", "Choose film");
  expect(screen.getByText("Enter a label for this case.")).toBeOnTheScreen();
  await press("Use practice film");
  await layOutFilm();

  commits = 0;
  touch("down", 200, 150);
  for (let step = 1; step <= 50; step++) touch("move", 200 + step, 150 + step);
  expect(commits).toBe(0);
  touch("up", 250, 200);
  await press("Nudge right");
  await waitFor(
    () => expect(device.rows("landmark_points")).toMatchObject([{ code: "S", x: 1001, y: 800 }]),
    PATIENT,
  );

  await press("Back");
  expect(await screen.findByText(/1\/24 · Not calibrated$/)).toBeOnTheScreen();
});

test("the film and its loupe are laid out pixel for pixel, and never shrunk", async () => {
  await openSample();
  const copies = screen
    .UNSAFE_getAllByType(Image)
    .filter(({ props }) => props.source.uri?.endsWith(".jpg"));
  const exact = ["none", PRACTICE.width / PixelRatio.get()];
  expect(
    copies.map(({ props }) => [props.resizeMethod, StyleSheet.flatten(props.style).width]),
  ).toEqual([exact, exact]);
});

test("invert uses a filter on Android and a blend on iOS, in the loupe too", async () => {
  await openSample();
  await press("Adjust view");
  fireEvent.press(screen.getByRole("checkbox", { name: "Invert" }));
  const using = (key) =>
    screen.root.findAll(
      ({ type, props }) => type === "View" && StyleSheet.flatten(props.style)?.[key],
    ).length;
  expect([using("filter"), using("mixBlendMode")]).toEqual(
    Platform.OS === "android" ? [2, 0] : [0, 2],
  );
});

test("every other screen renders", async () => {
  await openSample();
  await press("Glossary");
  expect(screen.getAllByTestId(/^glossary-/)).toHaveLength(24);
  await press("Close", "Calibrate");
  await layOutFilm();
  expect(screen.getByText(/450.0 px apart/)).toBeOnTheScreen();
  await press("Save calibration", "Results", /^SNA: 81.6°/);
  await layOutFilm();
  expect(screen.getByText(/^Moving N by 1 mm/)).toBeOnTheScreen();
  await press("Back", "More analyses");
  expect(screen.getByRole("tab", { name: "Kim" })).toBeOnTheScreen();
  await press("Back", "Compare", /^Practice film's landmarks/);
  await layOutFilm();
  expect(screen.getByText("Mean distance 0.0 mm. 24 of 24 within 2 mm.")).toBeOnTheScreen();
});

test("each export reaches the device, and only Android offers a folder", async () => {
  await openSample();
  await press("Results", "Export", "Save case file", "Share readings", "Report", "Save CSV");
  expect(device.sent).toMatchObject([
    { name: "Sample.acetate.json" },
    { title: "Sample" },
    { html: expect.stringContaining("81.6°") },
    { name: "Sample.csv" },
  ]);
  if (Platform.OS === "ios") return expect(screen.queryByText(/to a folder/)).toBeNull();
  await press("Save case file to a folder");
  expect(device.sent.at(-1)).toMatchObject({ name: "Sample.acetate.json", toFolder: true });
  expect(screen.getByText("Saved in the folder that you chose.")).toBeOnTheScreen();
});
