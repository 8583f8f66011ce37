import { CameraView } from "expo-camera";
import { useEffect, useMemo, useRef, useState } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { useLatest } from "../../hooks/useLatest.js";
import { usePreferences, useTorch } from "../../hooks/usePreferences.js";
import { colors, space } from "../../theme/index.js";
import { isInView, textOfBarcode } from "../../utils/barcodes.js";
import RoundButton from "../RoundButton.js";
import AimingMarks from "./AimingMarks.js";

// The same number magnifies differently on each phone, so these are steps and not factors.
const ZOOMS = [0, 0.15, 0.3];
const TWO_D = ["datamatrix", "qr"];
const RESTARTS = 2;
const RESTART_MS = 1000;

export default function LiveCamera({ symbologies, onRead, onFailure }) {
  const [{ zoomStep, twoD }, setPreferences] = usePreferences();
  const [torch, setTorch] = useTorch();
  const [restarts, setRestarts] = useState(0);
  const frame = useRef(null);
  const restartTimer = useRef(null);
  const settings = useMemo(
    () => ({ barcodeTypes: twoD ? [...symbologies, ...TWO_D] : symbologies }),
    [symbologies, twoD],
  );

  // One handler for good: a browser's camera keeps the first that it is given.
  const onBarcodeScanned = useLatest((barcode) => {
    const text = textOfBarcode(barcode);
    // A browser scales the bounds wrongly.
    if (text && (Platform.OS === "web" || isInView(barcode.bounds, frame.current))) onRead(text);
  });

  const onMountError = useLatest(() => {
    if (restarts === RESTARTS) onFailure();
    else restartTimer.current = setTimeout(() => setRestarts(restarts + 1), RESTART_MS);
  });
  useEffect(() => () => clearTimeout(restartTimer.current), []);

  return (
    <View style={styles.lens} onLayout={({ nativeEvent }) => (frame.current = nativeEvent.layout)}>
      <CameraView
        // Android applies a new list of symbologies only to a new camera.
        key={`${restarts} ${settings.barcodeTypes}`}
        style={StyleSheet.absoluteFill}
        facing="back"
        zoom={ZOOMS[zoomStep]}
        enableTorch={torch}
        barcodeScannerSettings={settings}
        onBarcodeScanned={onBarcodeScanned}
        onMountError={onMountError}
      />
      <AimingMarks />
      <View style={styles.controls}>
        <RoundButton
          kind={zoomStep > 0 ? "raised" : "lens"}
          icon={zoomStep === ZOOMS.length - 1 ? "contract-outline" : "expand-outline"}
          label={`Zoom, step ${zoomStep + 1} of ${ZOOMS.length}`}
          onPress={() => setPreferences({ zoomStep: (zoomStep + 1) % ZOOMS.length })}
        />
        <RoundButton
          kind={torch ? "raised" : "lens"}
          icon={torch ? "flashlight" : "flashlight-outline"}
          label={torch ? "Turn torch off" : "Turn torch on"}
          onPress={() => setTorch(!torch)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  lens: { backgroundColor: colors.lens, flex: 1 },
  controls: { flexDirection: "row", justifyContent: "space-between", padding: space.sm },
});
