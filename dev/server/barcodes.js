import { isSscc } from "@tallybay/rules";

/** The options under which bwip-js draws a carton's code as its label would carry it. */
export const barcodeOf = (code) =>
  isSscc(code) ? { bcid: "gs1-128", text: `(00)${code}` } : { bcid: "code128", text: code };
