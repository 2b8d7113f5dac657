import { gcm } from "@noble/ciphers/aes.js";
import { bytesToHex, bytesToUtf8, hexToBytes, utf8ToBytes } from "@noble/ciphers/utils.js";
import { getRandomValues } from "expo-crypto";
import { z } from "zod";
import { getPlatformAdapters } from "../platformAdapters";

const KEY_BYTE_COUNT = 32;
const KEY_ID_BYTE_COUNT = 4;
const NONCE_BYTE_COUNT = 12;

/** All fields are hexadecimal. `keyId` tells a lost key from a damaged record. */
export const encryptedTextSchema = z.object({
  keyId: z.string(),
  nonce: z.string(),
  ciphertext: z.string(),
});

const encryptionKeySchema = z.object({ keyId: z.string(), key: z.string() });

type EncryptedText = z.infer<typeof encryptedTextSchema>;
type EncryptionKey = z.infer<typeof encryptionKeySchema>;

let cachedKey: EncryptionKey | undefined;

function createRandomHex(byteCount: number): string {
  return bytesToHex(getRandomValues(new Uint8Array(byteCount)));
}

async function readEncryptionKey(): Promise<EncryptionKey | undefined> {
  if (cachedKey) return cachedKey;
  const secret = await getPlatformAdapters().readSecret("encryptionKey");
  if (secret !== null) cachedKey = encryptionKeySchema.parse(JSON.parse(secret));
  return cachedKey;
}

async function createEncryptionKey(): Promise<EncryptionKey> {
  const encryptionKey = {
    keyId: createRandomHex(KEY_ID_BYTE_COUNT),
    key: createRandomHex(KEY_BYTE_COUNT),
  };
  await getPlatformAdapters().writeSecret("encryptionKey", JSON.stringify(encryptionKey));
  return encryptionKey;
}

export function clearKeyCache(): void {
  cachedKey = undefined;
}

/** Encrypts with AES-256-GCM. Calls must not overlap, because the first one creates the key. */
export async function encryptText(text: string): Promise<EncryptedText> {
  const { keyId, key } = (await readEncryptionKey()) ?? (await createEncryptionKey());
  const nonce = createRandomHex(NONCE_BYTE_COUNT);
  const cipher = gcm(hexToBytes(key), hexToBytes(nonce));
  return { keyId, nonce, ciphertext: bytesToHex(cipher.encrypt(utf8ToBytes(text))) };
}

/** Resolves with a fault when the key `keyId` is gone or cannot be read now. Throws on a damaged text. */
export async function decryptText({
  keyId,
  nonce,
  ciphertext,
}: EncryptedText): Promise<{ text: string } | { fault: "keyLost" | "keyUnavailable" }> {
  const [keyRead] = await Promise.allSettled([readEncryptionKey()]);
  if (keyRead.status === "rejected") return { fault: "keyUnavailable" };
  if (keyRead.value?.keyId !== keyId) return { fault: "keyLost" };
  const cipher = gcm(hexToBytes(keyRead.value.key), hexToBytes(nonce));
  return { text: bytesToUtf8(cipher.decrypt(hexToBytes(ciphertext))) };
}
