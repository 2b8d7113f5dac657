import { z } from "zod";
import { textFieldSchema } from "../filings/fieldSchemas";
import { isoInstantSchema } from "../time/calendar";

export const credentialsSchema = z.object({
  username: textFieldSchema,
  password: z.string().min(1, "required").max(200, "tooLong"),
});

export const portalSessionSchema = z.object({
  userId: z.string(),
  displayName: z.string(),
  accessToken: z.string().min(1),
  expiresAt: isoInstantSchema,
});

export type Credentials = z.infer<typeof credentialsSchema>;
export type PortalSession = z.infer<typeof portalSessionSchema>;
