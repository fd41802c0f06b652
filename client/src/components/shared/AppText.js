import { createContext, useContext } from "react";
import { Text } from "react-native";
import { BAR_FONT_SCALE_LIMIT, colors, FONT_SCALE_LIMIT, typography } from "../../theme/theme";

const FontScaleLimitContext = createContext(FONT_SCALE_LIMIT);

/** Themed text. `variant` is a key of `typography`; `color` is a value of `colors`. */
export function AppText({ variant = "body", color = colors.text, align, style, ...textProps }) {
  const fontScaleLimit = useContext(FontScaleLimitContext);

  return (
    <Text
      maxFontSizeMultiplier={fontScaleLimit}
      style={[typography[variant], { color, textAlign: align }, style]}
      {...textProps}
    />
  );
}

/** Limits the font scale in a bar that does not scroll, so that it leaves room for the content. */
export function BarFontScale({ children }) {
  return <FontScaleLimitContext value={BAR_FONT_SCALE_LIMIT}>{children}</FontScaleLimitContext>;
}
