import { z } from "zod";
import { create } from "zustand";
import { getPlatformAdapters } from "../../services/platformAdapters";
import { queryClient } from "../../services/queryClient";
import { runStorageWrite } from "../../services/storage/deviceStorage";
import { createValueStore } from "../../services/storage/valueStore";

/** The prefix of every query whose data belongs to the signed-in user. */
export const PORTAL_QUERY_KEY = ["portal"];

const accountSchema = z.object({
  userId: z.string(),
  displayName: z.string(),
  /** On the device's clock. */
  expiresAtMs: z.number(),
});

type Account = z.infer<typeof accountSchema>;

export type ActiveSession = Account & { accessToken: string };

interface SessionState {
  session?: ActiveSession;
  /** The user whose session expired, so that signing in again can resume the same screen. */
  expiredUserId?: string;
}

const accountStore = createValueStore<Account | undefined>({
  name: "portalAccount",
  schema: accountSchema,
  defaultValue: undefined,
});

export const usePortalSession = create<SessionState>(() => ({}));

export async function startPortalSession(session: ActiveSession): Promise<void> {
  const { accessToken, ...account } = session;
  if (await runStorageWrite(() => getPlatformAdapters().writeSecret("accessToken", accessToken)))
    await accountStore.setValue(account);
  usePortalSession.setState({ session }, true);
}

/** Clears the token and the documents. Removing a query also discards its response in flight. */
export async function endPortalSession(reason: "signOut" | "expired"): Promise<void> {
  const { session } = usePortalSession.getState();
  usePortalSession.setState(
    { expiredUserId: reason === "expired" ? session?.userId : undefined },
    true,
  );
  queryClient.removeQueries({ queryKey: PORTAL_QUERY_KEY });
  await Promise.all([
    accountStore.setValue(undefined),
    runStorageWrite(() => getPlatformAdapters().deleteSecret("accessToken")),
  ]);
}

export async function restorePortalSession(): Promise<void> {
  const account = accountStore.getValue();
  // The iOS keychain survives a reinstall and the account record does not, so such a token is deleted.
  if (!account) return endPortalSession("signOut");

  // An unreadable token must not keep the rest of the app from starting: it ends the session.
  const accessToken = await getPlatformAdapters()
    .readSecret("accessToken")
    .catch(() => null);
  usePortalSession.setState({ session: { ...account, accessToken: accessToken ?? "" } }, true);
  if (!accessToken || account.expiresAtMs <= Date.now()) await endPortalSession("expired");
}
