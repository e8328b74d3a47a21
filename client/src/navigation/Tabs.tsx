import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import PackingScreen from "@/screens/packing/PackingScreen";
import PlacesScreen from "@/screens/places/PlacesScreen";
import SettingsScreen from "@/screens/settings/SettingsScreen";
import TripsScreen from "@/screens/trips/TripsScreen";
import type { TabParams } from "./routes";
import ScreenFrame from "./ScreenFrame";
import TabBar from "./TabBar";

const Tab = createBottomTabNavigator<TabParams>();

export default function Tabs() {
  return (
    <Tab.Navigator
      screenLayout={({ children }) => <ScreenFrame>{children}</ScreenFrame>}
      screenOptions={{ headerShown: false }}
      tabBar={props => <TabBar {...props} />}
    >
      <Tab.Screen name="Places" component={PlacesScreen} />
      <Tab.Screen name="Trips" component={TripsScreen} />
      <Tab.Screen name="Packing" component={PackingScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
