import { StyleSheet, View } from "react-native";
import Notice from "../../components/Notice.js";
import PillButton from "../../components/PillButton.js";
import Sheet from "../../components/Sheet.js";
import Viewfinder from "../../components/viewfinder/Viewfinder.js";
import { radius } from "../../theme/index.js";

// The booking isn't known yet, so these are the two that most cartons carry.
const SYMBOLOGIES = ["code128", "code39"];

export default function FindCartonSheet({ finder, onClose }) {
  return (
    <Sheet title="Find a booking" onClose={onClose}>
      <View style={styles.lens}>
        <Viewfinder symbologies={SYMBOLOGIES} onRead={finder.find} />
      </View>
      {finder.miss ? (
        <Notice tone="warning" icon="help-circle" title={finder.miss} />
      ) : (
        <Notice tone="primary" icon="barcode-outline" title="Scan any carton to open its booking" />
      )}
      <PillButton kind="outline" label="Cancel" onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  lens: { borderRadius: radius.card, height: 240, overflow: "hidden" },
});
