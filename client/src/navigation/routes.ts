import type { NavigatorScreenParams } from "@react-navigation/native";
import type { StackScreenProps } from "@react-navigation/stack";

export type TabParams = {
  Places: undefined;
  Trips: undefined;
  Packing: undefined;
  Settings: undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  PackingTemplate: { templateId: string };
  TripPacking: { tripId: string };

  AddPlace:
    | {
        mode?: "link" | "manual";
        lat?: number;
        lng?: number;
        keptLinkId?: string;
        /** What the box starts with. */
        text?: string;
        /** The name to start with, beside `lat` and `lng`. */
        name?: string;
        /** A trip's "Add stops" waits behind, to take what is saved. */
        isForTrip?: boolean;
      }
    | undefined;
  Town: { name: string; lat: number; lng: number; isForTrip?: boolean };
  Waiting: undefined;
  CheckPins: undefined;
  Review: undefined;
  OpenFile: { uri: string };
  EditPlace: { placeId: string };
  PlaceDetail: { placeId: string };

  TripEditor: { tripId: string };
  TripMap: { tripId: string; dayIndex?: number };
  Today: { tripId: string };
  Suggestions: undefined;

  SignIn: undefined;
  Reports: undefined;
};

export type ScreenProps<Name extends keyof StackParams> = StackScreenProps<
  StackParams,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParams {}
  }
}
