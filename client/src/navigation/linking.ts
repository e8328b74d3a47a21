import type { LinkingOptions } from "@react-navigation/native";
import { Platform } from "react-native";
import type { StackParams } from "./routes";

/** Addresses for the browser build, so that reload and Back keep their place. */
export const linking: LinkingOptions<StackParams> = {
  enabled: Platform.OS === "web",
  prefixes: [],
  config: {
    initialRouteName: "Tabs",
    screens: {
      PackingTemplate: "packing/:templateId",
      TripPacking: "trips/:tripId/packing",
      Tabs: {
        screens: {
          Places: "",
          Trips: "trips",
          Packing: "packing",
          Settings: "settings",
        },
      },

      AddPlace: "places/new",
      Town: { path: "places/town", parse: { lat: Number, lng: Number } },
      Waiting: "places/waiting",
      CheckPins: "places/check",
      Review: "places/review",
      EditPlace: "places/:placeId/edit",
      PlaceDetail: "places/:placeId",

      TripEditor: "trips/:tripId",
      TripMap: { path: "trips/:tripId/map", parse: { dayIndex: Number } },
      Today: "trips/:tripId/today",
      Suggestions: "suggestions",

      SignIn: "settings/sign-in",
      Reports: "settings/reports",
    },
  },
};
