export * from "./assessment";
export * from "./clearanceProgress";
export * from "./parcelStatus";
export * from "./parseWaybill";
export * from "./shipment";
export * from "./waybillFormat";
