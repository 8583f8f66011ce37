import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useEffect, useState } from "react";
import { Keyboard, Platform, TextInput } from "react-native";
import { createBurstFinder } from "../sync/gunBursts.js";
import { createGunTyping } from "../sync/gunTyping.js";
import { clock } from "../utils/clock.js";
import { useLatest } from "./useLatest.js";

const CHECK_FOCUS_MS = 500;
const HANDOVER_MS = Platform.OS === "web" ? 0 : 50;

// There is one field for the whole app, so that no key is lost while one screen gives way to another.
const gun = { field: null, listener: null };

const typing = createGunTyping({
  clock,
  onRead: (read) => gun.listener?.(read),
  clear: () => gun.field?.clear(),
});

const focusedField = () =>
  Platform.OS === "web"
    ? TextInput.State.currentlyFocusedField()
    : TextInput.State.currentlyFocusedInput();

function takeFocus() {
  if (!focusedField()) gun.field?.focus();
}

// A phone reports that another field has gained the focus a moment after this one has lost it.
const takeFocusSoon = () => void setTimeout(takeFocus, HANDOVER_MS);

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
    const timer = setInterval(() => focusedField() || takeFocusSoon(), CHECK_FOCUS_MS);
    return () => {
      clearInterval(timer);
      typing.stop();
    };
  }, []);
  return fieldProps;
}

function listen(listener) {
  gun.listener = listener;
  // Moving the focus alone would leave Android's keyboard on the screen.
  if (focusedField() !== gun.field) Keyboard.dismiss();
  takeFocus();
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
 * The text and the props of a visible field that a gun may fire into. A gun's read is taken out of
 * the text and goes to `onRead(read, rest)`; a person's Enter goes to `onSubmit(text)`.
 */
export function useSharedField({ initial = "", onRead, onSubmit }) {
  const [text, setText] = useState(initial);
  const [bursts] = useState(() => createBurstFinder(clock, initial));
  useEffect(() => takeFocus, []);

  function follow(outcome, otherwise) {
    setText(outcome.text);
    if (outcome.read) onRead(outcome.read, outcome.text);
    else otherwise?.(outcome.text);
  }

  return {
    text,
    replace: useCallback((next) => setText(bursts.replace(next).text), [bursts]),
    props: {
      value: text,
      onChangeText: (next) => follow(bursts.change(next)),
      onSubmitEditing: ({ nativeEvent }) => follow(bursts.enter(nativeEvent.text), onSubmit),
      onBlur: takeFocusSoon,
    },
  };
}
