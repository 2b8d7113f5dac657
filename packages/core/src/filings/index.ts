export * from "./travellerRule";
