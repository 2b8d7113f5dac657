export * from "./documentSubmission";
export * from "./portalSession";
