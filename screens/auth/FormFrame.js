import { LinearGradient } from "expo-linear-gradient";
import { Image, ScrollView, StyleSheet, View } from "react-native";
import tallyMark from "../../assets/adaptive-icon.png";
import Card from "../../components/Card.js";
import PillButton from "../../components/PillButton.js";
import Screen from "../../components/Screen.js";
import Text from "../../components/Text.js";
import { colors, space } from "../../theme/index.js";

/** `action` and `link` take a PillButton's props. */
export default function FormFrame({ title, lead, notices, action, link, children }) {
  return (
    <Screen>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        contentContainerStyle={styles.content}
      >
        <View style={styles.above} />
        <LinearGradient
          colors={[colors.primary, colors.primaryDeep]}
          start={[0, 0]}
          end={[1, 1]}
          style={styles.mark}
        >
          <Image aria-hidden source={tallyMark} style={styles.tally} />
        </LinearGradient>
        <View style={styles.intro}>
          <Text variant="tag" color={colors.primary} style={styles.eyebrow}>
            TALLYBAY
          </Text>
          <Text variant="display" role="heading">
            {title}
          </Text>
          <Text color={colors.secondary}>{lead}</Text>
        </View>
        {notices}
        <Card style={styles.form}>{children}</Card>
        <View style={styles.buttons}>
          <PillButton {...action} />
          <PillButton kind="plain" {...link} />
        </View>
        <View style={styles.below} />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: space.lg },
  above: { flexGrow: 1 },
  below: { flexGrow: 2 },
  mark: { alignItems: "center", borderRadius: 20, height: 64, justifyContent: "center", width: 64 },
  tally: { height: 88, width: 88 },
  intro: { gap: space.xs },
  eyebrow: { letterSpacing: 1.6 },
  form: { gap: space.lg },
  buttons: { gap: space.xs },
});
