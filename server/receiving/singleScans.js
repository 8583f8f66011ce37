import { gathering } from "../database/gather.js";
import { takeScans } from "./scans.js";

/** Takes one scan. A company's scans that arrive together share a transaction and its commit. */
export function createSingleScanTaker(services) {
  const takers = new Map();
  return (user, scan) => {
    const { companyId } = user;
    if (!takers.has(companyId)) {
      takers.set(
        companyId,
        gathering((sent) => takeScans(services, companyId, sent)),
      );
    }
    return takers.get(companyId)({ user, scan });
  };
}
