import { useState } from "react";
import { FlatList, RefreshControl, StyleSheet } from "react-native";
import Field from "../../components/Field.js";
import Header from "../../components/Header.js";
import RoundButton from "../../components/RoundButton.js";
import Screen from "../../components/Screen.js";
import SyncStatus from "../../components/SyncStatus.js";
import { useCartonFinder } from "../../hooks/useCartonFinder.js";
import { useDock, useQueueRows, useSyncStatus } from "../../hooks/useDock.js";
import { useGun, useSharedField } from "../../hooks/useGun.js";
import { useLatest } from "../../hooks/useLatest.js";
import { colors, space } from "../../theme/index.js";
import { formatMoment } from "../../utils/format.js";
import AccountSheet from "./AccountSheet.js";
import BookingCard from "./BookingCard.js";
import EmptyQueue from "./EmptyQueue.js";
import FindCartonSheet from "./FindCartonSheet.js";

export default function QueueScreen({ navigation }) {
  const dock = useDock();
  const status = useSyncStatus();
  const search = useSharedField({ onRead: submitSearch, onSubmit: submitSearch });
  const { rows, searching } = useQueueRows(search.text);
  const [sheet, setSheet] = useState(null);
  const [refreshing, setRefreshing] = useState(null);

  const closeSheet = () => setSheet(null);
  const open = useLatest((bookingId, byScan = false) => {
    navigation.navigate("Receive", { bookingId, byScan });
  });

  const finder = useCartonFinder((bookings, read) => {
    closeSheet();
    // Where several open bookings list the carton, the receiver chooses among them.
    search.replace(bookings.length > 1 ? read : "");
    if (bookings.length === 1) open(bookings[0].id, bookings[0].status === "open");
  });
  useGun(finder.find);

  function submitSearch(text) {
    search.replace(text);
    finder.find(text, { quietly: true });
  }

  async function refresh(by) {
    setRefreshing(by);
    await dock.sync();
    setRefreshing(null);
  }

  const sheets = {
    account: <AccountSheet onClose={closeSheet} />,
    camera: <FindCartonSheet finder={finder} onClose={closeSheet} />,
  };

  return (
    <Screen sheet={sheets[sheet]}>
      <Header
        title="Dock queue"
        subtitle={
          status.lastQueueRefresh
            ? `Refreshed ${formatMoment(status.lastQueueRefresh)}`
            : "Not loaded yet"
        }
        left={
          <RoundButton
            icon="refresh"
            label="Refresh"
            busy={refreshing === "button"}
            onPress={() => refresh("button")}
          />
        }
        right={
          <RoundButton
            icon="menu"
            label="Menu"
            color={colors.primary}
            onPress={() => setSheet("account")}
          />
        }
      />
      <SyncStatus />
      <Field
        label="Search"
        icon="search"
        placeholder="Reference, order or carton"
        error={!sheet && finder.miss}
        returnKeyType="search"
        style={styles.search}
        {...search.props}
        trailing={
          search.text ? (
            <RoundButton
              kind="plain"
              icon="close-circle"
              label="Clear"
              onPress={() => search.replace("")}
            />
          ) : (
            <RoundButton
              kind="plain"
              icon="barcode-outline"
              color={colors.primary}
              label="Find by camera"
              onPress={() => setSheet("camera")}
            />
          )
        }
      />
      <FlatList
        data={rows}
        renderItem={({ item }) => <BookingCard booking={item} onOpen={open} />}
        initialNumToRender={6}
        windowSize={7}
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        style={styles.list}
        contentContainerStyle={styles.rows}
        refreshControl={
          <RefreshControl
            refreshing={refreshing === "pull"}
            onRefresh={() => refresh("pull")}
            colors={[colors.primary]}
            tintColor={colors.primary}
          />
        }
        ListEmptyComponent={
          <EmptyQueue
            status={status}
            search={search.text.trim()}
            searching={searching}
            onRetry={() => refresh("button")}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { fontSize: 15 },
  list: { flex: 1, marginBottom: -space.md },
  rows: { flexGrow: 1, gap: 10, paddingBottom: space.md },
});
