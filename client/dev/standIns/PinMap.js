import { useState } from "react";
import { enclosePoints, toRegion } from "../../src/services/device/maps/mapGeometry";
import { colors } from "../../src/theme/theme";
import { DrawnMap } from "./DrawnMap";

/**
 * A click moves the pin; only the phone's map lets the user drag it.
 *
 * @param {import("../../src/context/DeviceContext").PinMapProps} props
 */
export function PinMap(props) {
  // Remounting centers the map on the new point.
  return <CenteredMap key={`${props.point.lat} ${props.point.lng}`} {...props} />;
}

function CenteredMap({ point, onPointChange, onTileError }) {
  const [region, setRegion] = useState(() => toRegion(enclosePoints([point])));
  return (
    <DrawnMap
      region={region}
      onRegionChange={onPointChange && setRegion}
      onPress={onPointChange}
      onTileError={onTileError}
    >
      {(project) => (
        <svg
          role="img"
          aria-label="Location of the space"
          width="32"
          height="42"
          style={{ ...PIN_STYLE, ...project(point) }}
        >
          <path
            d="M16 41C8 30 1 24 1 16a15 15 0 0 1 30 0c0 8-7 14-15 25z"
            fill={colors.primary}
            stroke="white"
            strokeWidth="2"
          />
          <circle cx="16" cy="16" r="5" fill="white" />
        </svg>
      )}
    </DrawnMap>
  );
}

const PIN_STYLE = {
  position: "absolute",
  transform: "translate(-50%, -100%)",
  pointerEvents: "none",
};
