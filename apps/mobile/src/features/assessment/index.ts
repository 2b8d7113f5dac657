export { deleteOrphanedAttachments } from "./attachments";
export { AttachedEstimateLine } from "./components/AttachedEstimateLine";
export { AssessmentComparisonScreen } from "./screens/AssessmentComparisonScreen";
export { AttachToParcelScreen } from "./screens/AttachToParcelScreen";
export { PaymentCheckScreen } from "./screens/PaymentCheckScreen";
