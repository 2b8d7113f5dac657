import { readFile } from "node:fs/promises";
import path from "node:path";
import {
  contactConfigSchema,
  tariffTableSchema,
  travellerRuleTableSchema,
  type ContactConfig,
  type TariffRule,
  type TravellerRule,
} from "@tiba/core";
import { z } from "zod";

/** The data that operators can change without an app release. */
export interface RemoteConfig {
  tariffRules: TariffRule[];
  travellerRules: TravellerRule[];
  contact: ContactConfig;
}

async function readConfigFile<Config>(
  filePath: string,
  schema: z.ZodType<Config>,
): Promise<Config> {
  try {
    return schema.parse(JSON.parse(await readFile(filePath, "utf8")));
  } catch (error) {
    const reason = error instanceof z.ZodError ? z.prettifyError(error) : String(error);
    throw new Error(`Invalid configuration (filePath=${filePath}):\n${reason}`, { cause: error });
  }
}

export async function loadRemoteConfig(configDirectory: string): Promise<RemoteConfig> {
  const [tariffRules, travellerRules, contact] = await Promise.all([
    readConfigFile(path.join(configDirectory, "tariffs.json"), tariffTableSchema),
    readConfigFile(path.join(configDirectory, "traveller-rules.json"), travellerRuleTableSchema),
    readConfigFile(path.join(configDirectory, "contact.json"), contactConfigSchema),
  ]);
  return { tariffRules, travellerRules, contact };
}
