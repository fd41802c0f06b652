import { useId } from "react";

const LAND = "#e9edf0";
const STREET = "#ffffff";
const PARK = "#cfe8cf";
const WATER = "#bcdcec";
const HIGHWAY = "#fbf0cf";

/** An invented street grid that repeats endlessly, so that the preview needs no tile server. */
export function StreetPattern({ offsetX, offsetY }) {
  const id = useId();
  return (
    <svg aria-hidden width="100%" height="100%" style={{ position: "absolute" }}>
      <defs>
        <pattern id={`${id}blocks`} width="40" height="20" patternUnits="userSpaceOnUse">
          <rect width="40" height="20" fill={STREET} />
          <rect x="1.5" y="1" width="37" height="18" rx="1.5" fill={LAND} />
        </pattern>
        <pattern
          id={`${id}city`}
          width="720"
          height="720"
          patternUnits="userSpaceOnUse"
          patternTransform={`translate(${offsetX} ${offsetY}) rotate(29)`}
        >
          <rect width="720" height="720" fill={`url(#${id}blocks)`} />
          <path
            fill={PARK}
            d="M242 42h76v56h-76zM402 202h76v136h-76zM202 262h36v36h-36zM562 62h36v56h-36zM282 502h116v56h-116zM322 642h36v36h-36zM602 442h76v36h-76z"
          />
          <g fill="none" strokeLinejoin="round">
            <path stroke={PARK} strokeWidth="84" d="M70 0C70 180 45 180 45 360S70 540 70 720" />
            <path stroke={WATER} strokeWidth="62" d="M70 0C70 180 45 180 45 360S70 540 70 720" />
            <path
              stroke={STREET}
              strokeWidth="6"
              d="M0 120h720M0 360h720M0 600h720M240 0v720M400 0v720M560 0v720"
            />
            <path
              stroke={STREET}
              strokeWidth="7"
              d="M320 0C320 140 280 200 330 330S480 480 400 600 320 660 320 720"
            />
            <path
              stroke={HIGHWAY}
              strokeWidth="7"
              d="M116 0C116 180 91 180 91 360S116 540 116 720"
            />
          </g>
        </pattern>
      </defs>
      <rect width="100%" height="100%" fill={`url(#${id}city)`} />
    </svg>
  );
}
