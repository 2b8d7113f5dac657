import type { ReactElement } from "react";

/** Loads this page again in an iframe, so that sheets and window dimensions have phone size too. */
export function PhoneFrame(): ReactElement {
  return (
    <div style={{ flex: 1, display: "grid", placeItems: "center", background: "#DCE2ED" }}>
      <iframe
        title="Tiba"
        src={window.location.href}
        allow="clipboard-read; clipboard-write"
        style={{
          width: 390,
          height: "min(844px, 96vh)",
          border: 0,
          borderRadius: 28,
          boxShadow: "0 16px 48px rgba(15, 23, 42, 0.25)",
        }}
      />
    </div>
  );
}
