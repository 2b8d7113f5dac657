import { fileURLToPath } from "node:url";
import { z } from "zod";

const DEFAULT_CONFIG_DIRECTORY = fileURLToPath(new URL("../config", import.meta.url));

const upstreamUrlSchema = z.url({ protocol: /^https?$/ }).optional();
const pathPrefixSchema = z.string().startsWith("/");

const environmentSchema = z.object({
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  HOST: z.string().default("0.0.0.0"),
  TRUST_PROXY: z
    .string({ error: 'Expected "false" or a comma-separated list of proxy addresses' })
    .transform((value) => (value === "false" ? [] : value.split(",").map((entry) => entry.trim())))
    .pipe(
      z.array(
        z.union(
          [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
          "Expected an IP address or CIDR range",
        ),
      ),
    ),
  RATE_LIMIT_PER_MINUTE: z.coerce.number().int().positive().default(600),
  CONFIG_DIRECTORY: z.string().default(DEFAULT_CONFIG_DIRECTORY),
  RATES_URL: upstreamUrlSchema,
  TRACKING_URL: upstreamUrlSchema,
  TRACKING_API_KEY: z.string().optional(),
  DECLARATIONS_URL: upstreamUrlSchema,
  DECLARATIONS_API_KEY: z.string().optional(),
  PORTAL_URL: upstreamUrlSchema,
  PORTAL_API_KEY: z.string().optional(),
  PORTAL_AUTH_PATH: pathPrefixSchema.default("/nle-oauth/v1"),
  PORTAL_API_PATH: pathPrefixSchema.default("/openapi"),
  PORTAL_USER_INFO_URL: upstreamUrlSchema,
});

export type Environment = z.infer<typeof environmentSchema>;

/** Validates `variables`, treating an empty value as unset. Throws with every invalid name. */
export function parseEnvironment(variables: Record<string, string | undefined>): Environment {
  const nonEmptyEntries = Object.entries(variables).filter(([, value]) => value !== "");
  const result = environmentSchema.safeParse(Object.fromEntries(nonEmptyEntries));
  if (!result.success) throw new Error(`Invalid environment:\n${z.prettifyError(result.error)}`);
  return result.data;
}
