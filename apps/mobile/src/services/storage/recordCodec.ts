import { z } from "zod";
import { decryptText, encryptedTextSchema, encryptText } from "./encryption";

const FORMAT_VERSION = 1;

export type StorageFault = "damaged" | "newerFormat" | "keyLost" | "keyUnavailable";

const versionSchema = z.object({ formatVersion: z.int().positive() });
const envelopeSchema = z.object({
  data: z.unknown().optional(),
  encrypted: encryptedTextSchema.optional(),
});

export async function encodeRecord(data: unknown, isEncrypted: boolean): Promise<string> {
  const payload = isEncrypted ? { encrypted: await encryptText(JSON.stringify(data)) } : { data };
  return JSON.stringify({ formatVersion: FORMAT_VERSION, ...payload });
}

export async function decodeRecord<Data>(
  text: string,
  schema: z.ZodType<Data>,
): Promise<{ data: Data } | { fault: StorageFault }> {
  try {
    const json: unknown = JSON.parse(text);
    if (versionSchema.parse(json).formatVersion > FORMAT_VERSION) return { fault: "newerFormat" };

    const { data, encrypted } = envelopeSchema.parse(json);
    if (!encrypted) return { data: schema.parse(data) };
    const plaintext = await decryptText(encrypted);
    return "fault" in plaintext ? plaintext : { data: schema.parse(JSON.parse(plaintext.text)) };
  } catch {
    return { fault: "damaged" };
  }
}
