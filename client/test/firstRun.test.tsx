import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, render, screen } from "@testing-library/react-native";
import { Directory, File, Paths } from "expo-file-system";
import { getSharedPayloads } from "expo-sharing";
import { createStore } from "jotai/vanilla";
import { Platform, View } from "react-native";
import { Marker } from "react-native-maps";
import MapSurface from "../src/components/map/MapSurface";
import { createLocalDiagnostics } from "../src/services/diagnostics/diagnostics";
import { monitorRun } from "../src/services/diagnostics/runMonitor";
import { runRecord } from "../src/services/diagnostics/runRecord";
import { removeCopies } from "../src/services/files/removeCopies";
import { watchOpenedFiles } from "../src/services/files/watchOpenedFiles";
import {
  legCacheAtom,
  loadLegsAtom,
  rememberLegsAtom,
} from "../src/store/legCache";
import { becomeActive, restartApp, settle, startApp, tap } from "./phoneApp";
import { aPlace } from "./sampleData";

test("markers keep their order and their own views, and Google's sights take no taps", () => {
  const focus = { lat: 0, lng: 0, latSpan: 1, lngSpan: 1 };
  const mapOf = ids => (
    <MapSurface
      focus={focus}
      markers={[...ids].map(id => ({
        ...focus,
        id,
        label: id,
        view: <View />,
      }))}
    />
  );
  const markers = () =>
    screen.UNSAFE_getAllByType(Marker).map(({ props }) => props);
  render(mapOf("ca"));
  screen.rerender(mapOf("bca"));
  expect(markers().map(marker => marker.accessibilityLabel)).toEqual([
    ..."abc",
  ]);
  for (const { children } of markers())
    expect(children.props.collapsable).toBe(false);
  expect(screen.getByTestId("native-map").props.poiClickEnabled).toBe(false);
});

test("a contact card that comes with a shared link is not opened as a file", async () => {
  const card = { shareType: "file", value: "file:///group/Arco.loc.vcf" };
  const link = { shareType: "url", value: "https://maps.apple.com/?ll=1,2" };
  const receive = jest.fn();
  getSharedPayloads.mockReturnValue([card, link]);
  const stop = watchOpenedFiles(receive);
  await settle();
  expect(receive).not.toHaveBeenCalled();
  getSharedPayloads.mockReturnValue([{ ...card, value: "file:///a.gpx" }]);
  becomeActive();
  expect(receive).toHaveBeenCalledWith("file:///a.gpx");
  stop();
  getSharedPayloads.mockReturnValue([]);
});

test("road times outlive a restart outside the backed-up database, until erased", async () => {
  async function launch() {
    const atoms = createStore();
    await atoms.set(loadLegsAtom);
    return atoms;
  }
  await AsyncStorage.setItem("savedPlacesLegs", "[]");
  (await launch()).set(rememberLegsAtom, [["leg", { seconds: 6, meters: 8 }]]);
  expect((await launch()).get(legCacheAtom).size).toBe(1);
  expect(await AsyncStorage.getAllKeys()).not.toContain("savedPlacesLegs");
  await removeCopies();
  expect((await launch()).get(legCacheAtom).size).toBe(0);
});

test("a run's record outlives a kill in the foreground, and no other", async () => {
  async function launch() {
    const diagnostics = createLocalDiagnostics();
    const run = monitorRun(diagnostics, runRecord);
    run.setInFront(true);
    diagnostics.setEnabled(true);
    diagnostics.note({ category: "screen", message: "TripMap" });
    await settle();
    return { ...run, reports: diagnostics.captured };
  }
  const killed = await launch();
  const next = await launch();
  expect(next.reports).toMatchObject([
    { code: "unclean-exit", trail: [{ message: "TripMap" }] },
  ]);
  next.setInFront(false);
  const last = await launch();
  expect(last.reports).toEqual([]);
  for (const run of [killed, last]) run.setInFront(false);
});

test("only Android advises an export near its backup's limit, until there is one", async () => {
  const advice = () => screen.queryByText(/too large for Android's backup/);
  await startApp({ places: [aPlace()] });
  expect(advice()).toBeNull();

  const folder = new Directory(Paths.document.parentDirectory, "databases");
  folder.create({ intermediates: true });
  new File(folder, "RKStorage").write(new Uint8Array(21_000_000));
  act(becomeActive);
  expect(advice() !== null).toBe(Platform.OS === "android");
  if (!advice()) return;

  await tap("Later");
  expect(advice()).toBeNull();
  await restartApp();
  await tap("Export data");
  expect(advice()).toBeNull();
  await restartApp();
  expect(advice()).toBeNull();
});
