export * from "./arrivalWindow";
export * from "./calculateTravellerDuty";
export * from "./fieldSchemas";
export * from "./filingState";
export * from "./parseBirthDate";
export * from "./parseImei";
export * from "./submissionSchemas";
export * from "./travellerRule";
