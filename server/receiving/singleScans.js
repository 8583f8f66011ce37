import DataLoader from "dataloader";
import { takeScans } from "./scans.js";

/** Takes one scan. A company's scans that arrive together share a transaction and its commit. */
export function createSingleScanTaker(services) {
  const loaders = new Map();
  return (user, scan) => {
    const { companyId } = user;
    if (!loaders.has(companyId)) {
      const take = (sent) => takeScans(services, companyId, sent);
      loaders.set(companyId, new DataLoader(take, { cache: false, batchScheduleFn: setImmediate }));
    }
    return loaders.get(companyId).load({ user, scan });
  };
}
