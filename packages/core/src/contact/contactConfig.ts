import { z } from "zod";
import { localizedTextSchema } from "../text/locale";

/** The only URL schemes that the app hands to the operating system. */
export const externalUrlSchema = z.string().regex(/^(tel:|mailto:|https:\/\/)\S+$/);

const contactChannelSchema = z.object({
  /** Selects the icon. A type that the app does not know gets a generic one. */
  type: z.string().min(1),
  label: localizedTextSchema,
  value: z.string().min(1),
  url: externalUrlSchema,
});

export const contactConfigSchema = z.object({
  name: z.string().min(1),
  channels: z.array(contactChannelSchema).min(1),
});

export type ContactChannel = z.infer<typeof contactChannelSchema>;
export type ContactConfig = z.infer<typeof contactConfigSchema>;
