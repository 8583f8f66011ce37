export { colors, tones } from "./colors.js";
export { pressedStyle, radius, shadows, size, space } from "./layout.js";
export { fontFiles, fonts, type } from "./type.js";
