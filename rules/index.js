export { isEmail, normaliseEmail } from "./email.js";
export { canonicalCode, codeProblem, looseCode, normaliseCode } from "./codes.js";
export { classify, countsOf, summarise } from "./counts.js";
export { LIMITS } from "./limits.js";
export { SOURCES, codeShape, interpretRead, resemblanceOf } from "./reading.js";
export { checkDigit, findSscc, hasSsccLength, isSscc } from "./sscc.js";
export { cleanText, cutText } from "./text.js";
