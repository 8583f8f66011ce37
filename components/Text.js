import { Text as NativeText } from "react-native";
import { colors, type } from "../theme/index.js";

// Large type grows less, so that the counters and buttons still leave room for the viewfinder.
const growthOf = (variant) => (type[variant].fontSize > 15 ? 1.3 : 1.6);

export default function Text({ variant = "body", color = colors.text, centred, style, ...rest }) {
  return (
    <NativeText
      maxFontSizeMultiplier={growthOf(variant)}
      style={[type[variant], { color, minWidth: 0 }, centred && { textAlign: "center" }, style]}
      {...rest}
    />
  );
}
