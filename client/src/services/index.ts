import { auth } from "./auth";
import { forgetToken, keepToken } from "./auth/tokenStore";
import { diagnostics } from "./diagnostics";
import { pickFile } from "./files/pickFile";
import { removeCopies } from "./files/removeCopies";
import { saveFile } from "./files/saveFile";
import { geocoder } from "./geocoder";
import { newId } from "./ids";
import { runJob } from "./jobs/runJob";
import { findLocality } from "./locality";
import { printPage } from "./printing/printPage";
import { router } from "./router";
import { findKeptPlace } from "./shares/findSharedPlace";
import { systemBackup } from "./systemBackup";
import { shareText } from "./textSharing/shareText";

/** The outside world, as actions are handed it. */
export const services = {
  auth,
  tokens: { keepToken, forgetToken },
  diagnostics,
  files: { pickFile, removeCopies, saveFile },
  systemBackup,
  geocoder,
  findLocality,
  findKeptPlace,
  router,
  printPage,
  shareText,
  newId,
  runJob,
};
export type Services = typeof services;
