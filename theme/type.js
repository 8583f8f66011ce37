import { LeagueSpartan_700Bold } from "@expo-google-fonts/league-spartan/700Bold";
import { Poppins_400Regular } from "@expo-google-fonts/poppins/400Regular";
import { Poppins_600SemiBold } from "@expo-google-fonts/poppins/600SemiBold";
import Ionicons from "@expo/vector-icons/Ionicons";

export const fonts = { heading: "LeagueSpartan", body: "Poppins", strong: "PoppinsSemiBold" };

export const fontFiles = {
  [fonts.heading]: LeagueSpartan_700Bold,
  [fonts.body]: Poppins_400Regular,
  [fonts.strong]: Poppins_600SemiBold,
  ...Ionicons.font,
};

const face = (fontFamily, fontSize, lineHeight) => ({ fontFamily, fontSize, lineHeight });

export const type = {
  display: face(fonts.heading, 36, 42),
  count: face(fonts.heading, 30, 32),
  title: face(fonts.heading, 23, 27),
  heading: face(fonts.heading, 20, 24),
  button: face(fonts.strong, 16, 22),
  body: face(fonts.body, 15, 22),
  label: face(fonts.strong, 15, 22),
  caption: face(fonts.body, 13, 19),
  tag: face(fonts.strong, 13, 19),
};
