import { createAudioPlayer, setAudioModeAsync } from "expo-audio";
import * as Haptics from "expo-haptics";
import { Platform, Vibration } from "react-native";
import complete from "../assets/tones/complete.wav";
import duplicate from "../assets/tones/duplicate.wav";
import invalid from "../assets/tones/invalid.wav";
import matched from "../assets/tones/matched.wav";
import over from "../assets/tones/over.wav";

const { Success, Warning, Error: Failure } = Haptics.NotificationFeedbackType;

// Haptics are too faint and too alike through a glove, so the motor adds a pattern of buzzes (in ms).
const SIGNALS = {
  matched: { tone: matched, haptic: Success, buzzes: Platform.OS === "ios" ? [] : [50] },
  invalid: { tone: invalid, haptic: Failure, buzzes: [600] },
  duplicate: { tone: duplicate, haptic: Warning, buzzes: [90, 90] },
  over: { tone: over, haptic: Warning, buzzes: [220, 220, 220] },
  complete: { tone: complete, haptic: Success, buzzes: [60, 60, 60, 400] },
};

const GAP_MS = 90;
const IOS_BUZZ_MS = 400;

function patternOf(buzzes) {
  // iOS buzzes for a fixed time and takes only the waits; Android starts with a wait.
  if (Platform.OS === "ios") return buzzes.map((_, at) => (at === 0 ? 0 : IOS_BUZZ_MS + GAP_MS));
  const pattern = buzzes.flatMap((ms) => [GAP_MS, ms]).slice(1);
  return Platform.OS === "android" ? [GAP_MS, ...pattern] : pattern;
}

// The banner says it all, so a signal that can't be given is no error.
const ignore = () => {};

let players = null;

/** Loads the tones, so that the first scan doesn't wait for one. */
export function prepareFeedback() {
  if (players) return;
  setAudioModeAsync({ playsInSilentMode: true, interruptionMode: "mixWithOthers" }).catch(ignore);
  const options = { downloadFirst: true, keepAudioSessionActive: true };
  players = Object.fromEntries(
    Object.entries(SIGNALS).map(([name, { tone }]) => [name, createAudioPlayer(tone, options)]),
  );
}

export function signal(name, { sound }) {
  const { haptic, buzzes } = SIGNALS[name];
  Haptics.notificationAsync(haptic).catch(ignore);
  // iOS ignores a pattern while the last one is still running.
  if (Platform.OS === "ios") Vibration.cancel();
  if (buzzes.length > 0) Vibration.vibrate(patternOf(buzzes));
  const player = sound && players?.[name];
  if (player)
    player
      .seekTo(0)
      .then(() => player.play())
      .catch(ignore);
}
