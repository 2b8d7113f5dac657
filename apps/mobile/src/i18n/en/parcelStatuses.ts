const WAIT_FOR_CHECKS = "Nothing to do yet. The automatic checks come first.";
const WAIT_FOR_DECISION = "Nothing to do yet. Next, customs decides on duty and tax.";
const RATES_MAY_CHANGE =
  "The review continues, and the amount may change. Ask {{carrier}} if this looks wrong.";
const WAIT_FOR_ENFORCEMENT =
  "This takes longer than usual. Keep your invoice ready in case {{carrier}} asks for it.";
const ASK_HOW_TO_PAY = "Ask {{carrier}} how to pay. Never pay into a personal account.";
const GET_PERMIT =
  "Ask {{carrier}} which permit is needed and by when, or ask to send the parcel back.";
const ASK_CORRECTION =
  "You may owe more or get money back. Ask {{carrier}} for the correction letter (SPTNP).";
const ASK_DELIVERY = "Ask {{carrier}} when it will be delivered.";
const WAIT_FOR_SCAN =
  "It becomes final once {{carrier}} presents the parcel for its X-ray and completes the cargo list.";
const FILE_NEW_FORM =
  "The simple parcel procedure doesn't apply. Ask {{carrier}} to file the form for you.";
const ASK_WHAT_FOLLOWS = "Ask {{carrier}} why, and what happens to the parcel now.";

export const parcelStatuses = {
  "100": { title: "Documents received", nextStep: WAIT_FOR_CHECKS },
  "102": { title: "X-ray scan done", nextStep: WAIT_FOR_DECISION },
  "201": { title: "Required details checked", nextStep: WAIT_FOR_CHECKS },
  "202": { title: "Automatic checks running", nextStep: WAIT_FOR_CHECKS },
  "203": { title: "Automatic checks done", nextStep: WAIT_FOR_DECISION },
  "205": { title: "Under review by an officer", nextStep: WAIT_FOR_DECISION },
  "206": { title: "Inspection report recorded", nextStep: WAIT_FOR_DECISION },
  "207": { title: "Passed to another officer", nextStep: WAIT_FOR_DECISION },
  "211": { title: "Your documents arrived", nextStep: WAIT_FOR_DECISION },
  "212": { title: "Permit requirements met", nextStep: WAIT_FOR_DECISION },
  "213": {
    title: "Details differ from the invoice",
    nextStep: "It is now handled as a regular parcel. Keep your invoice ready.",
  },
  "214": {
    title: "Some goods moved to a new filing",
    nextStep: "Ask {{carrier}} for the number of the other filing.",
  },
  "215": { title: "Parcel category changed", nextStep: RATES_MAY_CHANGE },
  "216": { title: "Filing type changed: migrant worker", nextStep: RATES_MAY_CHANGE },
  "217": { title: "Filing type changed: hajj", nextStep: RATES_MAY_CHANGE },
  "218": { title: "Filing type changed: prize or award", nextStep: RATES_MAY_CHANGE },
  "219": { title: "Recipient's business status changed", nextStep: RATES_MAY_CHANGE },
  "220": { title: "Filing type changed: regular", nextStep: RATES_MAY_CHANGE },
  "221": { title: "Sender's business status changed", nextStep: RATES_MAY_CHANGE },
  "301": {
    title: "Cargo list incomplete",
    nextStep: "Customs is waiting for {{carrier}} to complete it.",
  },
  "302": {
    title: "Checking for import restrictions",
    nextStep: "Nothing to do yet. Customs is checking whether a permit or business rules apply.",
  },
  "303": { title: "Billing code issued", nextStep: ASK_HOW_TO_PAY },
  "304": { title: "These goods are restricted", nextStep: GET_PERMIT },
  "305": {
    title: "Documents requested",
    nextStep: "Send the invoice and proof of payment to {{carrier}}.",
  },
  "306": { title: "These goods are restricted", nextStep: GET_PERMIT },
  "307": {
    title: "Waiting for a physical inspection",
    nextStep: "Customs is waiting for {{carrier}} to present the parcel.",
  },
  "308": { title: "Contents differ from the filing", nextStep: WAIT_FOR_ENFORCEMENT },
  "309": { title: "Selected for a closer look", nextStep: WAIT_FOR_ENFORCEMENT },
  "310": { title: "Bill issued for a correction", nextStep: ASK_HOW_TO_PAY },
  "401": { title: "Duty and tax assessed", nextStep: ASK_HOW_TO_PAY },
  "402": { title: "Assessment corrected", nextStep: ASK_CORRECTION },
  "403": { title: "Released free of duty and tax", nextStep: ASK_DELIVERY },
  "404": { title: "Release approved", nextStep: ASK_DELIVERY },
  "405": {
    title: "Duty and tax paid",
    nextStep: "Ask {{carrier}} about delivery, and whether it paid in advance for you.",
  },
  "406": { title: "Payment is overdue", nextStep: ASK_HOW_TO_PAY },
  "407": { title: "Returned to customs, bill cancelled", nextStep: ASK_WHAT_FOLLOWS },
  "408": { title: "Left the customs warehouse", nextStep: "Follow the delivery with {{carrier}}." },
  "409": { title: "Overdue bill paid", nextStep: ASK_DELIVERY },
  "413": { title: "Released free of duty and tax", nextStep: ASK_DELIVERY },
  "414": { title: "Release approved", nextStep: ASK_DELIVERY },
  "501": { title: "Assessment awaiting X-ray", nextStep: WAIT_FOR_SCAN },
  "502": { title: "Correction awaiting X-ray", nextStep: WAIT_FOR_SCAN },
  "503": { title: "Decision awaiting X-ray", nextStep: WAIT_FOR_SCAN },
  "504": { title: "Release awaiting X-ray", nextStep: WAIT_FOR_SCAN },
  "900": {
    title: "The filing was rejected",
    nextStep: "Ask {{carrier}} to correct it and file again.",
  },
  "914": { title: "A full import form (PIB) is required", nextStep: FILE_NEW_FORM },
  "915": { title: "A special import form (PIBK) is required", nextStep: FILE_NEW_FORM },
  "917": {
    title: "Rejected: the bill wasn't paid in time",
    nextStep: "Ask {{carrier}} soon whether it can be filed again.",
  },
  "918": { title: "The filing was cancelled", nextStep: ASK_WHAT_FOLLOWS },
  "919": {
    title: "Sent back abroad",
    nextStep: "Ask {{carrier}} why, and the seller about a refund.",
  },
  "921": { title: "A free zone form (PPFTZ) is required", nextStep: FILE_NEW_FORM },
} as const;
