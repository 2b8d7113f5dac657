export const attachment = {
  title: "Attach to a parcel",
  chooseParcel: "Choose the parcel",
  noParcels:
    "Track the parcel and save its number, then attach this estimate. The calculator keeps what you typed.",
  invitation: "Have an estimate?",
  attachEstimate: "Attach estimate",
  noEstimates: "You have no saved estimates. Make one, then choose “Attach to a parcel”.",
  attached: "Estimate attached",
  expectedCost: "Expected cost {{amount}} (a simulation)",
  detach: "Detach",
  detachEstimate: "Detach this estimate",
  detached: "Estimate detached",
} as const;

export const comparison = {
  title: "Estimate and bill",
  open: "See why",
  above: "{{amount}} above your estimate",
  below: "{{amount}} below your estimate",
  equal: "The same as your estimate",
  unit: "In rupiah",
  estimateColumn: "Estimate",
  assessmentColumn: "Assessed",
  possibleCause: "Possible cause",
  recordedValue: "Customs recorded {{value}}",
  yourInput: "You entered {{value}} with freight",
  unavailable: {
    title: "Nothing to compare",
    message:
      "This parcel has no current assessment or no attached estimate. Go back to see its status.",
  },
  causes: {
    rounding: {
      title: "Matches, apart from rounding",
      detail: "Tiba rounds each tax up to the next Rp 1,000. Customs rounds only the duty.",
    },
    exchangeRate: {
      title: "The exchange rate may have changed",
      detail: "Your figures give this bill at the rate of the assessment's week.",
    },
    insurance: {
      title: "Customs may have added the 0.5% default insurance",
      detail: "It does so when the invoice shows no insurance.",
    },
    currency: {
      title: "{{currency}} may have been read as USD",
      detail:
        "The same figures in US dollars give this bill. Check the currency on the invoice and the label.",
    },
    category: {
      title: "It may be classed in a {{rate}} category",
      detail: "That category's rates give this bill. Ask the carrier which HS code was used.",
    },
    value: {
      title: "It may be valued at about {{value}} with freight",
      detail:
        "Customs can set its own value, and ignores vouchers. Another week's exchange rate has a similar effect.",
    },
    unexplained: {
      title: "No single cause fits",
      detail:
        "Several things may differ at once. Ask the carrier for the assessment (SPPBMCP) to see the details.",
    },
  },
} as const;

export const objection = {
  title: "If you disagree",
  open: {
    title: "You can object until {{date}}",
    message: "That is 60 days from the assessment. Your carrier can help you file.",
  },
  closed: {
    title: "The last day to object was {{date}}",
    message: "You can still ask the carrier to explain the bill.",
  },
  messageTitle: "Message to the carrier, in Indonesian",
  share: "Share message to carrier",
} as const;

export const paymentCheck = {
  title: "Check a payment request",
  open: "Check the request",
  introduction:
    "Someone asked you to pay for a parcel? Compare the request with the customs record first.",
  waybillPlaceholder: "If you were given one",
  amount: "Amount requested",
  method: "How were you asked to pay?",
  methods: {
    billingCode: { title: "Billing code", detail: "15 digits, paid to the state" },
    carrierInvoice: {
      title: "The carrier's invoice or app",
      detail: "From the company that delivers it",
    },
    personalAccount: { title: "Personal account or e-wallet", detail: "In a person's name" },
  },
  submit: "Check",
  result: "What we found",
  call: "Call the contact centre",
  verdicts: {
    doNotPay: {
      title: "Do not pay",
      message:
        "Customs never collects through a personal account or e-wallet, whatever the amount. Keep the messages and report them.",
    },
    cannotTell: {
      title: "We cannot tell",
      message: "Tiba has no amount from customs to compare with. Ask customs before you pay.",
    },
    noBill: {
      title: "Customs shows no bill yet",
      message:
        "There is no assessment to pay for this number. Ask customs before you pay anything.",
    },
    aboveAssessment: {
      title: "{{difference}} more than the {{total}} assessment",
      message:
        "Carriers can add their own fees. Ask yours for itemised fees, through its official channels.",
    },
    belowAssessment: {
      title: "{{difference}} less than the {{total}} assessment",
      message:
        "The amount doesn't show who is asking. Confirm the payee with the carrier, through its official channels.",
    },
    equalsAssessment: {
      title: "The same as the {{total}} assessment",
      message:
        "The amount doesn't show who is asking. Confirm the payee with the carrier, through its official channels.",
    },
  },
} as const;
