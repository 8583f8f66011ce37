import { FlatList, StyleSheet } from "react-native";
import Card from "../../components/Card.js";

export const LONG_LIST = {
  initialNumToRender: 10,
  windowSize: 7,
  keyboardShouldPersistTaps: "always",
  keyExtractor: (code) => code,
  tabIndex: 0,
};

export default function CartonList({ codes, renderCode, empty }) {
  return (
    <Card flush style={styles.card}>
      <FlatList
        {...LONG_LIST}
        data={codes}
        renderItem={({ item }) => renderCode(item)}
        ListEmptyComponent={empty}
        contentContainerStyle={styles.rows}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flex: 1 }, rows: { flexGrow: 1 } });
