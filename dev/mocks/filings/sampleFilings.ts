import type { DeclarationContent, DeclaredDevice, RegistrationContent } from "@tiba/core";

/** Flight numbers that select a scenario of the stand-in declaration service. */
export const SAMPLE_FLIGHTS = { rejected: "XX000", firstResponseLost: "XX999" } as const;

export const SAMPLE_DEVICE: DeclaredDevice = {
  imei1: "351234567890124",
  brand: "Samsung",
  model: "Galaxy S26",
  value: 799,
  currency: "USD",
};

export const SAMPLE_REGISTRATION: RegistrationContent = {
  ...SAMPLE_DEVICE,
  passportNo: "X1234567",
  arrivalDate: "2027-01-10",
};

export const SAMPLE_DECLARATION: DeclarationContent = {
  passportNo: "X1234567",
  fullName: "Sumarni",
  nationality: "ID",
  birthDate: "1990-08-17",
  flightNo: "GA875",
  arrivalDate: "2027-01-10",
  familyCount: 2,
  restrictedGoods: false,
  cashOverLimit: false,
  items: [{ description: "Leather handbag", quantity: 1, value: 48000, currency: "JPY" }],
  devices: [SAMPLE_DEVICE],
};
