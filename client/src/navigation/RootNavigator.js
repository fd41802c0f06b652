import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useReducedMotion } from "react-native-reanimated";
import { SheetProvider } from "../components/shared/SheetProvider";
import { useAuth } from "../context/AuthContext";
import { useDevice } from "../context/DeviceContext";
import { colors } from "../theme/theme";
import { linking } from "./linking";
import { OVERLAYS, STACK_ROUTES } from "./routes";
import { TabNavigator } from "./TabNavigator";

const Stack = createNativeStackNavigator();

const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.primary, background: colors.page },
};

// Not `presentation: "modal"`: on iOS that would cover the app's sheets, snackbars and banners.
const MODAL_OPTIONS = { animation: "slide_from_bottom", animationDuration: 300 };
// iOS reduces only its default transition by itself.
const REDUCED_MOTION_MODAL_OPTIONS = { ...MODAL_OPTIONS, animation: "fade" };

const WELCOME_STATE = { routes: [{ name: "Welcome" }] };

export function RootNavigator() {
  const { hideSplashScreen } = useDevice();
  const { isSignedIn, hasChosenGuest, endReason } = useAuth();
  const initialRouteName = isSignedIn || hasChosenGuest ? "Tabs" : "Welcome";
  const modalOptions = useReducedMotion() ? REDUCED_MOTION_MODAL_OPTIONS : MODAL_OPTIONS;

  return (
    <NavigationContainer
      theme={NAVIGATION_THEME}
      linking={linking}
      // After a sign-out the container remounts, and would otherwise reopen the launch URL.
      initialState={endReason ? WELCOME_STATE : undefined}
      onReady={hideSplashScreen}
    >
      <SheetProvider>
        <Stack.Navigator initialRouteName={initialRouteName} screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          {STACK_ROUTES.map(({ name, component, isModal, options, getId }) => (
            <Stack.Screen
              key={name}
              name={name}
              component={component}
              getId={getId}
              options={{ ...(isModal && modalOptions), ...options }}
            />
          ))}
        </Stack.Navigator>
        {OVERLAYS.map((Overlay, index) => (
          <Overlay key={index} />
        ))}
      </SheetProvider>
    </NavigationContainer>
  );
}
