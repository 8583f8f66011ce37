import { Pressable } from "react-native";
import { pressedStyle } from "../theme/index.js";

export default function Tappable({ role = "button", label, style, ...rest }) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      style={({ pressed }) => [style, pressed && pressedStyle]}
      {...rest}
    />
  );
}
