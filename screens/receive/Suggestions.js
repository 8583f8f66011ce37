import { StyleSheet, View } from "react-native";
import Card from "../../components/Card.js";
import Icon from "../../components/Icon.js";
import Tappable from "../../components/Tappable.js";
import Text from "../../components/Text.js";
import { colors } from "../../theme/index.js";
import CartonRow from "./CartonRow.js";

const MOST_SHOWN = 3;

export default function Suggestions({ codes, onPick }) {
  if (codes.length === 0) return null;
  return (
    <View style={styles.suggestions}>
      <Text variant="caption" color={colors.secondary}>
        {codes.length > MOST_SHOWN
          ? `${codes.length} short cartons end this way: type more to narrow them`
          : "Short cartons that end this way"}
      </Text>
      <Card flush>
        {codes.slice(0, MOST_SHOWN).map((code) => (
          <Tappable key={code} onPress={() => onPick(code)}>
            <CartonRow tone="primary" icon="cube-outline" code={code}>
              <Icon name="chevron-forward" color={colors.secondary} />
            </CartonRow>
          </Tappable>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({ suggestions: { gap: 6 } });
