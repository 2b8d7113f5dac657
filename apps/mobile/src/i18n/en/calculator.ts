export const levies = {
  customsValue: "Customs value",
  duty: "Import duty",
  vat: "VAT",
  incomeTax: "Income tax",
  otherTaxes: "Other taxes",
  taxes: "Import taxes",
  total: "Total duty and taxes",
  sum: "Total",
} as const;

export const calculator = {
  title: "Duty Calculator",
  disclaimer: "A simulation, not binding. Customs sets the final amounts by official assessment.",
  noRates: "No rates saved yet",
  offline: {
    title: "Connect once to get started",
    message:
      "You're offline, and the calculator needs this week's rates and tariffs. After that it works without a connection.",
  },
  goodsValue: "Goods value",
  valueHint: "The price before vouchers, or a gift's market value",
  category: "Goods category",
  searchCategories: "Search categories",
  categoryExamples: "Try “sneakers” or “perfume”",
  noCategoryMatch: "Nothing matches. Goods without a category of their own count as general goods.",
  dutyBadge: "{{rate}} duty",
  itemNumber: "Item {{number}}",
  addItem: "Add another item",
  itemLimit: "A parcel can have up to {{maxCount}} items. Add up those of one category.",
  freight: "Freight",
  insurance: "Insurance",
  noInsurance: "No insurance on the invoice?",
  useDefaultInsurance: "Use 0.5%",
  carrierFees: "Carrier fees",
  carrierFeesHint: "Handling or storage that the carrier charges on delivery",
  calculate: "Calculate",
  dismissFailure: "Got it",
  failures: {
    aboveValueLimit: {
      title: "Flat rates don't apply",
      message:
        "These goods are worth {{value}}, above the {{limit}} limit for flat rates. Customs uses each product's own HS code rate instead, on a PIBK or PIB import form, so Tiba gives no total. Ask your carrier for a quote before you order.",
    },
    amountTooLarge: {
      title: "This amount is too large",
      message: "Check the goods value, freight and insurance for extra digits.",
    },
    missingRate: {
      title: "No rate for this currency",
      message:
        "The saved rates don't include {{currency}}. Convert the price to US dollars and choose USD.",
    },
    missingTariffRule: {
      title: "No tariff for this category",
      message: "One of the categories is no longer in the tariff table. Choose another.",
    },
  },
} as const;

export const estimate = {
  title: "Your estimate",
  surcharge: "{{percentage}} on top of the customs value",
  nothingToPay: "No duty or tax on these goods",
  exemption: {
    title: "No import duty",
    message: "A parcel worth up to {{threshold}} is exempt from duty. VAT can still apply.",
  },
  totalCost: "Total cost",
  totalCostDetail: "Goods, shipping and taxes",
  stepsDetail: "Each step, with its rule",
  attachDetail: "Compare with the official bill later",
  recalculate: "Recalculate at today's rate",
  recalculateDetail: "The saved estimate stays as it is",
  rateSource: "{{rate}}, valid {{period}}",
  ruleSource: "{{regulation}}, in force since {{date}}",
  unnamedRegulation: "Tariff rule",
  reliefs: "Excludes the reliefs for migrant workers, hajj pilgrims and international awards.",
  share: "Share result",
  shareTitle: "Import duty estimate from Tiba",
  saved: "Estimate saved",
  deleted: "Estimate deleted",
  limitReached: "You can save up to {{maxCount}} estimates. Delete one first.",
  savedTitle: "Saved estimates",
  savedDetail: "Duty and taxes as simulated on the day you saved them.",
  noSaved: {
    title: "No saved estimates",
    message: "Save a result to compare prices, or to check it against the bill later.",
    action: "Make an estimate",
  },
} as const;

export const steps = {
  title: "How this was calculated",
  roundedUp: "Rounded up",
  rules: {
    customsValue: "Goods, freight and insurance, converted at the weekly customs rate.",
    duty: "The category's rate on the customs value, rounded up to the next Rp 1,000.",
    exempt: "The parcel's value is within the exemption, so the rate is 0%.",
    vat: "Charged on the customs value plus the unrounded duty.",
    incomeTax: "Charged on the same base as VAT, for some categories.",
    total: "Customs rounds only the duty, so the bill can be up to Rp 2,000 lower.",
  },
} as const;
