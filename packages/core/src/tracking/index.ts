export * from "./parseWaybill";
export * from "./shipment";
