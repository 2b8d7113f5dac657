export * from "./calculateDuty";
export * from "./calculation";
export * from "./calculationSchemas";
export * from "./defaultInsurance";
export * from "./searchCategories";
export * from "./tariffRule";
