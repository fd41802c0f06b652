import { createNavigationContainerRef, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { renderAsync } from "@testing-library/react-native";
import { isValidElement } from "react";
import { Text } from "react-native";
import { AppProviders } from "../src/AppProviders";
import { SheetProvider } from "../src/components/shared/SheetProvider";
import { prepareStubs } from "./stubs";

const Stack = createNativeStackNavigator();

/**
 * Renders a screen component, or any element, in the app's providers with a stubbed API and a fake
 * device. Going back shows the text "Previous screen".
 *
 * @param {React.ComponentType | React.ReactElement} subject
 * @param {import("./stubs").StubOptions & {params?: object, screens?: object}} [options]
 *   `screens` maps route names to further screen components.
 * @returns `onNavigate` is called with the name and params of any route that is not in `screens`.
 */
export async function renderScreen(subject, { params, screens, ...stubOptions } = {}) {
  const stubs = await prepareStubs(stubOptions);
  return { ...stubs, ...(await renderOnDevice(subject, stubs.device, { params, screens })) };
}

/** Like `renderScreen`, with the API and the stored session that the caller has set up. */
export async function renderOnDevice(subject, device, { params, screens }) {
  const navigation = createNavigationContainerRef();
  const onNavigate = jest.fn();
  const Subject = isValidElement(subject) ? () => subject : subject;
  const componentsByName = { Previous: PreviousScreen, Subject, ...screens };

  await renderAsync(
    <AppProviders device={device}>
      <NavigationContainer
        ref={navigation}
        initialState={{ routes: [{ name: "Previous" }, { name: "Subject", params }] }}
        onUnhandledAction={({ payload }) => onNavigate(payload?.name, payload?.params)}
      >
        <SheetProvider>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            {Object.entries(componentsByName).map(([name, component]) => (
              <Stack.Screen key={name} name={name} component={component} />
            ))}
          </Stack.Navigator>
        </SheetProvider>
      </NavigationContainer>
    </AppProviders>,
  );
  return { navigation, onNavigate };
}

function PreviousScreen() {
  return <Text>Previous screen</Text>;
}
