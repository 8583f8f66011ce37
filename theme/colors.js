export const colors = {
  primary: "#7A1FE0",
  primaryDeep: "#5712A8",
  primaryTint: "#F1E6FE",
  page: "#FAF7FF",
  disc: "#EFDCFD",
  card: "#FFFFFF",
  border: "#EBE1F8",
  fieldBorder: "#9A92AD",
  track: "#EDEBF2",
  text: "#1C1526",
  secondary: "#5F5970",
  onFill: "#FFFFFF",
  matched: "#13773A",
  duplicate: "#1F55C9",
  over: "#9A4B00",
  danger: "#C21B34",
  lens: "#241B30",
  aim: "#FF4D5E",
  scrim: "rgba(28, 21, 38, 0.6)",
};

const tone = (ink, tint, fill = ink, onFill = colors.onFill) => ({ ink, tint, fill, onFill });

/** Each meaning as text on a tint, and as a solid fill with the colour that reads on it. */
export const tones = {
  primary: tone(colors.primary, colors.primaryTint),
  neutral: tone(colors.secondary, colors.track),
  good: tone(colors.matched, "#E2F6E9"),
  info: tone(colors.duplicate, "#E6EEFD"),
  warning: tone(colors.over, "#FFF0D6", "#FFB224", colors.text),
  danger: tone(colors.danger, "#FDE8EB"),
};
