export const colors = {
  primary: "#0f766e",
  primaryDark: "#134e4a",
  primaryTint: "#ccfbf1",
  primarySurface: "#f0fdfa",
  chart: "#14b8a6",
  // Reserved for the "Request viewing" action.
  booking: "#c2410c",
  brandBar: "#1e293b",
  wordmark: "#2dd4bf",

  page: "#f8fafc",
  card: "#ffffff",
  muted: "#f1f5f9",
  divider: "#e2e8f0",
  outline: "#cbd5e1",
  inputBorder: "#64748b",
  backdrop: "rgba(15, 23, 42, 0.6)",
  transparent: "transparent",

  text: "#0f172a",
  textSecondary: "#475569",
  placeholder: "#64748b",
  textInverse: "#ffffff",

  success: "#047857",
  successTint: "#d1fae5",
  warning: "#92400e",
  warningTint: "#fef3c7",
  error: "#be123c",
  errorTint: "#ffe4e6",
  favourite: "#e11d48",
  rating: "#f59e0b",
};

/** Foreground, background and stripe color of each status tone. */
export const tones = {
  neutral: { foreground: colors.textSecondary, background: colors.muted, stripe: "#94a3b8" },
  primary: { foreground: colors.primary, background: colors.primaryTint, stripe: colors.chart },
  success: { foreground: colors.success, background: colors.successTint, stripe: "#10b981" },
  warning: { foreground: colors.warning, background: colors.warningTint, stripe: colors.rating },
  error: { foreground: colors.error, background: colors.errorTint, stripe: colors.favourite },
  light: { foreground: colors.text, background: colors.card, stripe: colors.divider },
  dark: { foreground: colors.textInverse, background: colors.brandBar, stripe: colors.brandBar },
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32, gutter: 16 };

export const radius = { small: 8, control: 12, card: 16, sheet: 20, full: 999 };

export const sizes = { control: 48, touchTarget: 44, thumbnail: 56 };

export const typography = {
  display: { fontSize: 36, lineHeight: 44, fontWeight: "800", letterSpacing: -1 },
  title: { fontSize: 24, lineHeight: 30, fontWeight: "700", letterSpacing: -0.4 },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: "700", letterSpacing: -0.2 },
  subheading: { fontSize: 16, lineHeight: 22, fontWeight: "600" },
  body: { fontSize: 16, lineHeight: 22, fontWeight: "400" },
  label: { fontSize: 14, lineHeight: 20, fontWeight: "600" },
  bodySmall: { fontSize: 14, lineHeight: 20, fontWeight: "400" },
  captionStrong: { fontSize: 12, lineHeight: 16, fontWeight: "600" },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: "400" },
};

export const shadows = {
  card: { boxShadow: "0 1px 4px rgba(15, 23, 42, 0.12)" },
  floating: { boxShadow: "0 3px 10px rgba(15, 23, 42, 0.22)" },
};

export const opacity = { pressed: 0.7, disabled: 0.45 };

/** The largest font scale that the layouts support. iOS's accessibility sizes reach 3.6. */
export const FONT_SCALE_LIMIT = 2;

/** Font scale limit for text in bars and controls that cannot scroll or wrap. */
export const BAR_FONT_SCALE_LIMIT = 1.3;
