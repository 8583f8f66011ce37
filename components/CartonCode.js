import { isSscc } from "@tallybay/rules";
import { StyleSheet } from "react-native";
import { fonts } from "../theme/index.js";
import Text from "./Text.js";

export default function CartonCode({ code, color }) {
  if (!isSscc(code)) return <Text color={color}>{code}</Text>;
  return (
    <Text color={color}>
      {code.slice(0, 12).replace(/.{4}/g, "$& ")}
      <Text color={color} style={styles.ending}>
        {code.slice(12)}
      </Text>
    </Text>
  );
}

const styles = StyleSheet.create({ ending: { fontFamily: fonts.strong } });
