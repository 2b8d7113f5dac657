export * from "./checkPaymentRequest";
export * from "./compareAssessment";
export * from "./objectionDeadline";
