import { isRunningInExpoGo } from "expo";
import Constants from "expo-constants";
import { useEffect, useEffectEvent, useState } from "react";
import { Platform } from "react-native";
import { subscribeToConnectivity } from "../connectivity";

const LOAD_TIMEOUT_MS = 20_000;

/**
 * Calls `onTileError` when the map cannot show tiles. react-native-maps has no tile error event,
 * so this combines the signals that exist.
 *
 * @param {() => void} onTileError
 */
export function useMapTiles(onTileError) {
  const tileUrl = process.env.EXPO_PUBLIC_MAP_TILE_URL;
  const isSupported = isMapSupported();
  // Apple Maps never fires onMapLoaded.
  const [isLoaded, setIsLoaded] = useState(Platform.OS === "ios");
  const reportError = useEffectEvent(() => onTileError());

  useEffect(() => {
    if (!isSupported) {
      reportError();
    }
  }, [isSupported]);

  useEffect(() => subscribeToConnectivity((isOnline) => isOnline || reportError()), []);

  useEffect(() => {
    if (isLoaded) {
      return undefined;
    }
    const timer = setTimeout(() => reportError(), LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isLoaded]);

  useEffect(() => {
    if (!tileUrl) {
      return undefined;
    }
    let isMounted = true;
    probeTileServer(tileUrl).then((isReachable) => {
      if (isMounted && !isReachable) {
        reportError();
      }
    });
    return () => {
      isMounted = false;
    };
  }, [tileUrl]);

  return { isSupported, tileUrl, markLoaded: () => setIsLoaded(true) };
}

// Mounting a map without a Google Maps key crashes an Android build. Expo Go has its own key.
function isMapSupported() {
  return (
    Platform.OS !== "android" ||
    isRunningInExpoGo() ||
    Boolean(Constants.expoConfig?.extra?.hasAndroidMapsKey)
  );
}

async function probeTileServer(tileUrl) {
  try {
    const response = await fetch(tileUrl.replace(/\{[xyz]\}/g, "0"));
    return response.ok;
  } catch {
    return false;
  }
}
