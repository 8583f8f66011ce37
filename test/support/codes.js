import { checkDigit } from "@tallybay/rules";

export function sscc(serial) {
  const digits = `3952876${String(serial).padStart(10, "0")}`;
  return digits + checkDigit(digits);
}

export const ssccs = (count, first = 1) =>
  Array.from({ length: count }, (_, at) => sscc(first + at));

export const withWrongCheckDigit = (code) => code.slice(0, 17) + ((Number(code[17]) + 1) % 10);

export const [A, B, C, D] = ssccs(4, 101);
export const STRAY = sscc(9999001);
