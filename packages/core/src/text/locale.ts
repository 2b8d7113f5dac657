import { z } from "zod";

export type Locale = "id" | "en";

export const localizedTextSchema = z.object({ id: z.string().min(1), en: z.string().min(1) });
