import { readConfig } from "./core/config";
import { serve } from "./serve";

await serve(readConfig(process.env));
