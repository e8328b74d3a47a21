import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from "@react-navigation/native";
import { createStackNavigator } from "@react-navigation/stack";
import { useState } from "react";
import { Platform, StyleSheet } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import AddPlaceScreen from "@/screens/addPlace/AddPlaceScreen";
import EditPlaceScreen from "@/screens/addPlace/EditPlaceScreen";
import CheckPinsScreen from "@/screens/checkPins/CheckPinsScreen";
import TemplateScreen from "@/screens/packing/TemplateScreen";
import TripPackingScreen from "@/screens/packing/TripPackingScreen";
import PlaceDetailScreen from "@/screens/placeDetail/PlaceDetailScreen";
import OpenFileScreen from "@/screens/review/OpenFileScreen";
import ReviewScreen from "@/screens/review/ReviewScreen";
import ReportsScreen from "@/screens/settings/ReportsScreen";
import SignInScreen from "@/screens/signIn/SignInScreen";
import SuggestionsScreen from "@/screens/suggestions/SuggestionsScreen";
import DayUnderWayScreen from "@/screens/today/DayUnderWayScreen";
import TownScreen from "@/screens/town/TownScreen";
import TripEditorScreen from "@/screens/tripEditor/TripEditorScreen";
import TripMapScreen from "@/screens/tripMap/TripMapScreen";
import WaitingScreen from "@/screens/waiting/WaitingScreen";
import { diagnostics } from "@/services/diagnostics";
import { useTheme } from "@/ui/theme";
import { linking } from "./linking";
import type { StackParams } from "./routes";
import ScreenFrame from "./ScreenFrame";
import Tabs from "./Tabs";
import { useOpenedFiles } from "./useOpenedFiles";
import { useQueuedMatching } from "./useQueuedMatching";
import { useShareInbox } from "./useShareInbox";

const Stack = createStackNavigator<StackParams>();

export default function RootNavigator() {
  const { isDark, colors } = useTheme();
  const isStill = useReducedMotion() || Platform.OS === "web";
  const base = isDark ? DarkTheme : DefaultTheme;
  const navigator = useNavigationContainerRef<StackParams>();
  const showNextShare = useShareInbox(navigator);
  const [isReady, setReady] = useState(false);
  useOpenedFiles(navigator, isReady);
  useQueuedMatching();

  function onScreenChange() {
    setReady(true);
    const message = navigator.getCurrentRoute()?.name;
    if (message) diagnostics.note({ category: "screen", message });
    showNextShare();
  }

  return (
    <NavigationContainer
      ref={navigator}
      onReady={onScreenChange}
      onStateChange={onScreenChange}
      linking={linking}
      documentTitle={{ enabled: false }}
      theme={{ ...base, colors: { ...base.colors, background: colors.page } }}
    >
      <Stack.Navigator
        screenLayout={({ children, navigation, route }) => (
          <ScreenFrame
            onBack={route.name === "Tabs" ? undefined : navigation.goBack}
          >
            {children}
          </ScreenFrame>
        )}
        screenOptions={{
          headerShown: false,
          animation: isStill ? "none" : undefined,
          // A detached list has no height, and would mount all its rows.
          detachPreviousScreen: false,
          cardStyle: styles.card,
        }}
      >
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="PackingTemplate" component={TemplateScreen} />
        <Stack.Screen name="TripPacking" component={TripPackingScreen} />

        <Stack.Screen name="AddPlace" component={AddPlaceScreen} />
        <Stack.Screen name="Town" component={TownScreen} />
        <Stack.Screen name="Waiting" component={WaitingScreen} />
        <Stack.Screen name="CheckPins" component={CheckPinsScreen} />
        <Stack.Screen name="Review" component={ReviewScreen} />
        <Stack.Screen name="OpenFile" component={OpenFileScreen} />
        <Stack.Screen name="EditPlace" component={EditPlaceScreen} />
        <Stack.Screen
          name="PlaceDetail"
          component={PlaceDetailScreen}
          options={{ presentation: "transparentModal" }}
        />

        <Stack.Screen name="TripEditor" component={TripEditorScreen} />
        <Stack.Screen name="TripMap" component={TripMapScreen} />
        <Stack.Screen name="Today" component={DayUnderWayScreen} />
        <Stack.Screen name="Suggestions" component={SuggestionsScreen} />
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="Reports" component={ReportsScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  // In a browser, a card would otherwise grow with its content.
  card: { flex: 1 },
});
