export * from "./calculateDuty";
export * from "./calculationSchemas";
export * from "./tariffRule";
