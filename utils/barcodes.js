import { hasSsccLength } from "@tallybay/rules";

/** Android gives the exact read as `raw`, and the text "null" where it has nothing. */
export const textOfBarcode = ({ raw, data }) => [raw, data].find((text) => text && text !== "null");

/** The camera reads its whole frame, of which the viewfinder shows a part. No bounds means in view. */
export function isInView(bounds, frame) {
  if (!frame || !bounds?.origin || !(bounds.size?.width || bounds.size?.height)) return true;
  const x = bounds.origin.x + bounds.size.width / 2;
  const y = bounds.origin.y + bounds.size.height / 2;
  return x >= 0 && x <= frame.width && y >= 0 && y <= frame.height;
}

const LINEAR_SYMBOLOGIES = ["code128", "code39", "itf14"];

/** Android reports one barcode a frame, so a symbology is on only if a listed code could be in it. */
export function symbologiesFor(codes) {
  const plain = codes.filter((code) => !hasSsccLength(code));
  const fits = { code39: /^[\dA-Z .$/+%-]+$/, itf14: /^(\d\d){3,}$/ };
  return LINEAR_SYMBOLOGIES.filter(
    (name) => !fits[name] || plain.some((code) => fits[name].test(code)),
  );
}
