import { StyleSheet, View } from "react-native";
import { radius, size, tones } from "../theme/index.js";
import Icon from "./Icon.js";

export default function IconTile({ tone = "primary", icon }) {
  return (
    <View style={[styles.tile, { backgroundColor: tones[tone].tint }]}>
      <Icon name={icon} size={28} color={tones[tone].ink} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: "center",
    borderRadius: radius.field,
    height: size.control,
    justifyContent: "center",
    width: size.control,
  },
});
