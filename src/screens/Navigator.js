import { NavigationContainer, useNavigationContainerRef } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { Fragment } from "react";
import { Keyboard } from "react-native";
import { useAdapters } from "../state/adapters";
import { navigationTheme } from "../theme";
import AssistanceScreen from "./AssistanceScreen";
import ClearDataScreen from "./ClearDataScreen";
import CustomerCardScreen from "./CustomerCardScreen";
import HomeScreen from "./HomeScreen";
import InfoScreen from "./InfoScreen";
import PositionSheetScreen from "./PositionSheetScreen";
import SurveyElementsScreen from "./SurveyElementsScreen";
import SurveyFileScreen from "./SurveyFileScreen";
import SurveyViewScreen from "./SurveyViewScreen";

const Stack = createNativeStackNavigator();

// A screen loads its data once, so it is remounted if a quick second tap gives its route other params.
function KeyedByParams({ route, children }) {
  return <Fragment key={JSON.stringify(route.params)}>{children}</Fragment>;
}

export default function Navigator() {
  const { crashReporter } = useAdapters();
  const navigationRef = useNavigationContainerRef();
  const recordScreen = () => crashReporter.recordScreen(navigationRef.getCurrentRoute().name);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      onReady={recordScreen}
      onStateChange={recordScreen}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={(layoutProps) => <KeyedByParams {...layoutProps} />}
        screenListeners={{ blur: Keyboard.dismiss }}
      >
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen name="CustomerCard" component={CustomerCardScreen} />
        <Stack.Screen name="SurveyElements" component={SurveyElementsScreen} />
        <Stack.Screen name="PositionSheet" component={PositionSheetScreen} />
        <Stack.Screen name="SurveyView" component={SurveyViewScreen} />
        <Stack.Screen name="SurveyFile" component={SurveyFileScreen} />
        <Stack.Screen name="ClearData" component={ClearDataScreen} />
        <Stack.Screen name="Info" component={InfoScreen} />
        <Stack.Screen name="Assistance" component={AssistanceScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
