import Ionicons from "@expo/vector-icons/Ionicons";
import { colors } from "../theme/index.js";

/** Always beside words or inside a named control, so screen readers pass over it. */
export default function Icon({ name, size = 22, color = colors.text }) {
  return <Ionicons aria-hidden name={name} size={size} color={color} />;
}
