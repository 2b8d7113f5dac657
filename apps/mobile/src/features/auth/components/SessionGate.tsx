import type { ReactElement } from "react";
import { usePortalSession, type ActiveSession } from "../portalSession";
import { SignInScreen } from "../screens/SignInScreen";

/** Shows Sign in instead of its content, on the same route, while there is no session. */
export function SessionGate({
  children: renderContent,
}: {
  children: (session: ActiveSession) => ReactElement;
}): ReactElement {
  const session = usePortalSession((state) => state.session);
  return session ? renderContent(session) : <SignInScreen />;
}
