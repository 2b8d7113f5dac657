export * from "./calculateDuty";
export * from "./calculationSchemas";
export * from "./defaultInsurance";
export * from "./searchCategories";
export * from "./tariffRule";
