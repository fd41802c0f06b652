import { createContext, useContext } from "react";

/**
 * Everything that the app needs from the phone. The entry point passes one implementation to
 * `<App device>`: the native adapters, the preview's browser stand-ins, or a test's fake.
 * A function that fails for a reason that the user can act on rejects with a `DeviceError`.
 *
 * @typedef {object} Device
 * @property {string} apiUrl Server origin, without a trailing slash.
 * @property {(url: string, protocols: string[]) => WebSocket} createWebSocket
 * @property {(listener: (isOnline: boolean) => void) => () => void} subscribeToConnectivity
 * @property {() => void} hideSplashScreen
 * @property {() => Promise<string | null>} readToken
 * @property {(token: string) => Promise<void>} writeToken
 * @property {() => Promise<void>} deleteToken
 * @property {() => Promise<string[]>} readSignedOutTokens Those not yet revoked on the server.
 * @property {(tokens: string[]) => Promise<void>} writeSignedOutTokens
 * @property {() => Promise<"granted" | "denied" | "undetermined">} getLocationPermission
 * @property {() => Promise<Point>} getCurrentLocation Prompts for permission when undetermined.
 * @property {(options: {limit: number}) => Promise<LocalFile[]>} pickPhotos Empty if cancelled.
 * @property {() => Promise<LocalFile[]>} pickAndCropPhoto At most one photo.
 * @property {() => Promise<LocalFile[]>} takePhoto At most one photo.
 * @property {(photo: LocalFile) => Promise<LocalFile>} compressPhoto JPEG, at most 1600 px.
 * @property {(options: {mimeTypes: string[]}) => Promise<LocalFile | null>} pickDocument
 * @property {(file: LocalFile) => Promise<unknown>} createUploadPart For `FormData.append`.
 * @property {(file: FileContent) => Promise<void>} shareFile
 * @property {(options: {title: string, message: string}) => Promise<void>} shareText
 * @property {(text: string) => Promise<void>} copyText
 * @property {(event: CalendarEvent) => Promise<void>} addCalendarEvent Opens the system's form.
 * @property {(phone: string) => Promise<void>} openDialer
 * @property {(url: string) => Promise<void>} openUrl
 * @property {() => Promise<void>} openSettings
 * @property {(type: "selection" | "success" | "error") => void} playHaptic
 * @property {React.ComponentType<DatePickerProps>} DatePicker
 * @property {React.ComponentType<DateTimePickerProps>} DateTimePicker
 * @property {React.ComponentType<OptionPickerProps>} OptionPicker
 * @property {React.ComponentType<ListingsMapProps>} ListingsMap
 * @property {React.ComponentType<PinMapProps>} PinMap
 */

/**
 * @typedef {{lat: number, lng: number}} Point
 * @typedef {[west: number, south: number, east: number, north: number]} Bounds As in the API.
 * @typedef {{uri: string, name: string, mimeType: string, sizeBytes: number}} LocalFile
 * @typedef {{name: string, mimeType: string, content: string | ArrayBuffer}} FileContent
 * @typedef {{title: string, startDate: Date, endDate: Date, timeZone: string, location?: string,
 *   notes?: string}} CalendarEvent
 */

/**
 * A picker opens when it mounts, and calls either `onConfirm` or `onCancel`. Its parent then
 * unmounts it.
 *
 * @typedef {object} DatePickerProps
 * @property {string} title
 * @property {string | null} value `YYYY-MM-DD`; null starts at today.
 * @property {string} [minimumDate] `YYYY-MM-DD`
 * @property {(date: string) => void} onConfirm
 * @property {() => void} onCancel
 *
 * @typedef {object} DateTimePickerProps
 * @property {string} title
 * @property {Date} value
 * @property {string} timeZone IANA zone in which the user reads and enters the time.
 * @property {Date} [minimumDate]
 * @property {Date} [maximumDate]
 * @property {(instant: Date) => void} onConfirm
 * @property {() => void} onCancel
 *
 * @typedef {object} OptionPickerProps
 * @property {string} title
 * @property {{value: string, label: string}[]} options
 * @property {string} value
 * @property {(value: string) => void} onConfirm
 * @property {() => void} onCancel
 */

/**
 * A map fills its parent. After `onTileError`, the parent replaces it with a notice.
 *
 * @typedef {object} ListingsMapProps
 * @property {Bounds} focusBounds The map moves here whenever the four values change.
 * @property {(Point & {id: string, label: string})[]} pins
 * @property {(Point & {listingCount: number, bounds: Bounds})[]} clusters From the server.
 * @property {string | null} selectedPinId
 * @property {Set<string>} viewedPinIds
 * @property {(pinId: string) => void} onPinPress
 * @property {(group: {bounds: Bounds, listingCount: number}) => void} onColocatedPress
 *   Called for a cluster that no zoom level separates; `bounds` encloses its listings.
 * @property {(bounds: Bounds) => void} onClusterZoom
 *   Called when the map zooms into a server cluster, whose pins need a new query.
 * @property {(bounds: Bounds) => void} onBoundsChange Called after the user pans or zooms.
 * @property {() => void} onMapPress
 * @property {() => void} onTileError
 *
 * @typedef {object} PinMapProps
 * @property {Point} point
 * @property {(point: Point) => void} [onPointChange] Makes the map and its pin movable.
 * @property {() => void} onTileError
 */

const DeviceContext = createContext(null);

export function DeviceProvider({ device, children }) {
  return <DeviceContext value={device}>{children}</DeviceContext>;
}

/** @returns {Device} */
export function useDevice() {
  const device = useContext(DeviceContext);
  if (device === null) {
    throw new Error("useDevice was called outside a DeviceProvider");
  }
  return device;
}
