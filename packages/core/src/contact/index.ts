export * from "./contactConfig";
