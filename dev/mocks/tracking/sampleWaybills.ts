/** The waybills that the stand-in tracking service knows, by scenario. Any other is not found. */
export const SAMPLE_WAYBILLS = {
  assessed: "EE314159268JP",
  documentsRequested: "RR246813576CN",
  releasedExempt: "3318810025",
  inReview: "986578788855",
  restricted: "CP271828185US",
  reassessed: "1Z999AA10123456784",
  corrected: "EM161803395KR",
  releasedPaid: "126-12345675",
  reExported: "RB141421356SG",
  unknownCode: "LX173205086DE",
  refusal: "REFUSED-001",
  timeout: "TIMEOUT-001",
} as const;
