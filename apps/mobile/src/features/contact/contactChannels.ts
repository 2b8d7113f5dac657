import { contactConfigSchema, type ContactChannel } from "@tiba/core";
import { createCachedResource } from "../../services/http/cachedResource";
import { openExternalLink } from "../../services/systemActions";

export const contactResource = createCachedResource({
  name: "contact",
  path: "/config/contact",
  schema: contactConfigSchema,
});

export function usePhoneChannel(): ContactChannel | undefined {
  return contactResource.useCachedData()?.channels.find((channel) => channel.type === "phone");
}

export function openContactChannel({ url, value }: ContactChannel): Promise<void> {
  return openExternalLink(url, value);
}
