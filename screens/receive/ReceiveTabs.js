import { createMaterialTopTabNavigator } from "@react-navigation/material-top-tabs";
import { useIsFocused } from "@react-navigation/native";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import Tappable from "../../components/Tappable.js";
import Text from "../../components/Text.js";
import { colors, radius, size, space } from "../../theme/index.js";
import ExpectedTab from "./ExpectedTab.js";
import OverTab from "./OverTab.js";
import ScanTab from "./ScanTab.js";

const Tabs = createMaterialTopTabNavigator();

// A swipe belongs to the rows, for undo.
const OPTIONS = { swipeEnabled: false, animationEnabled: false, sceneStyle: { gap: space.sm } };

function TabBar({ state, navigation }) {
  return (
    <View role="tablist" style={styles.bar}>
      {state.routes.map(({ key, name }, at) => (
        <Tappable
          key={key}
          role="tab"
          label={name}
          aria-selected={at === state.index}
          onPress={() => navigation.navigate(name)}
          style={[styles.tab, at === state.index && styles.selected]}
        >
          <Text
            variant="label"
            color={at === state.index ? colors.onFill : colors.primary}
            maxFontSizeMultiplier={1.3}
          >
            {name}
          </Text>
        </Tappable>
      ))}
    </View>
  );
}

/** A tab exists only while it is in front: a hidden camera would go on scanning. */
function InFront({ children }) {
  return useIsFocused() && children;
}

function ReceiveTabs() {
  return (
    <Tabs.Navigator
      backBehavior="none"
      // Dismissing the keyboard would take the focus from the gun's field.
      keyboardDismissMode="none"
      screenOptions={OPTIONS}
      screenLayout={({ children }) => <InFront>{children}</InFront>}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="Scan" component={ScanTab} />
      <Tabs.Screen name="Expected" component={ExpectedTab} initialParams={{ filter: "all" }} />
      <Tabs.Screen name="Over" component={OverTab} />
    </Tabs.Navigator>
  );
}

export default memo(ReceiveTabs);

const styles = StyleSheet.create({
  bar: {
    backgroundColor: colors.primaryTint,
    borderRadius: radius.pill,
    flexDirection: "row",
    marginBottom: space.sm,
  },
  tab: {
    alignItems: "center",
    borderColor: colors.primaryTint,
    borderRadius: radius.pill,
    borderWidth: 4,
    flex: 1,
    justifyContent: "center",
    minHeight: size.touch,
  },
  selected: { backgroundColor: colors.primary },
});
