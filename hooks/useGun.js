import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useEffect, useState } from "react";
import { Platform, TextInput } from "react-native";
import { createBurstFinder, createGunTyping } from "../sync/gunTyping.js";
import { clock } from "../utils/clock.js";
import { useLatest } from "./useLatest.js";

const CHECK_FOCUS_MS = 500;

// There is one field for the whole app, so that no key is lost while one screen gives way to another.
const gun = { field: null, listener: null };

const typing = createGunTyping({
  clock,
  onRead: (read) => gun.listener?.(read),
  clear: () => gun.field?.clear(),
});

function takeFocus() {
  const { State } = TextInput;
  const focused =
    Platform.OS === "web" ? State.currentlyFocusedField() : State.currentlyFocusedInput();
  if (!focused) gun.field?.focus();
}

// After the event, by when another field has the focus if it is getting it.
const takeFocusSoon = () => void setTimeout(takeFocus, 0);

const fieldProps = {
  ref(field) {
    gun.field = field;
  },
  onBlur: takeFocusSoon,
  onChangeText: typing.change,
  onSubmitEditing: ({ nativeEvent }) => typing.submit(nativeEvent.text),
  onKeyPress(event) {
    if (event.nativeEvent.key !== "Tab") return;
    event.preventDefault();
    typing.submit();
  },
};

/** The props of the unseen field that a gun types into. */
export function useGunField() {
  useEffect(() => {
    const timer = setInterval(takeFocus, CHECK_FOCUS_MS);
    return () => {
      clearInterval(timer);
      typing.stop();
    };
  }, []);
  return fieldProps;
}

function listen(listener) {
  gun.listener = listener;
  takeFocusSoon();
  return () => {
    if (gun.listener === listener) gun.listener = null;
  };
}

/** Hands a gun's reads to `onRead` while this screen is in front. */
export function useGun(onRead) {
  const listener = useLatest(onRead);
  useFocusEffect(useCallback(() => listen(listener), [listener]));
}

/**
 * The text of a visible field that a gun may fire into. At Enter, `findBurst` tells its read
 * from the rest of the text. `onBlur` gives the focus back to the gun.
 */
export function useSharedField(initial = "") {
  const [text, setText] = useState(initial);
  const [bursts] = useState(() => createBurstFinder(clock));
  useEffect(() => takeFocus, []);

  function change(next) {
    bursts.change(next);
    setText(next);
  }
  return { text, change, findBurst: bursts.split, onBlur: takeFocusSoon };
}
