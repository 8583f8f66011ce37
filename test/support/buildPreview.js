import { buildPreview } from "../../dev/server/expo.js";
import { PREVIEW_FOLDER } from "./browser.js";

await buildPreview(PREVIEW_FOLDER);
