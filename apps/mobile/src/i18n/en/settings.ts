export const contact = {
  title: "Contact",
  description: "The customs and excise contact centre",
  call: "Call",
  otherChannels: "Other channels",
  fraud: {
    title: "Beware of fraud",
    message: "Customs never asks for a transfer to a personal account.",
  },
} as const;

export const settings = {
  title: "Settings",
  subtitle: "Services, settings and help",
  services: "Services",
  information: "Information",
  language: "Language",
  languages: { device: "Device language", id: "Bahasa Indonesia", en: "English" },
  theme: "Theme",
  themes: { system: "System", light: "Light", dark: "Dark" },
  erase: {
    title: "Erase all data on this device",
    question: "Erase all data?",
    message:
      "This removes your saved numbers, estimates, declarations, IMEI registrations, their QR codes and your settings, and signs you out. It can't be undone. What you submitted stays with customs.",
    confirm: "Erase everything",
    done: "All data erased",
  },
} as const;

export const glossary = {
  title: "Glossary",
  awb: {
    term: "AWB",
    meaning: "Air waybill, or resi: the number that the carrier gives your parcel.",
  },
  cif: {
    term: "CIF",
    meaning:
      "Cost, insurance and freight. Their sum in rupiah is the customs value, on which duty is charged.",
  },
  ppn: { term: "PPN", meaning: "Value added tax (VAT), charged on the customs value plus duty." },
  pph: {
    term: "PPh",
    meaning: "Income tax collected on import. On parcels it applies only to some categories.",
  },
  sppbmcp: {
    term: "SPPBMCP",
    meaning: "The official assessment of a parcel's duty and taxes. It also approves the release.",
  },
  billingCode: {
    term: "Billing code",
    meaning:
      "A 15-digit code for paying the state at a bank or in a banking app. It is the only way in which customs collects.",
  },
  lartas: {
    term: "Lartas",
    meaning:
      "Prohibited and restricted goods. Prohibited ones can't be imported; restricted ones need a permit from another agency.",
  },
} as const;

export const privacy = {
  title: "Privacy",
  headline: "Tiba collects no user data",
  summary: "No Tiba account, no analytics and no advertising.",
  device: {
    title: "Stays on this phone",
    text: "Saved numbers, estimates, settings, and your copies of declarations and IMEI registrations. Those copies are encrypted. The portal token is kept in the phone's secure storage, and your password is never stored. You can erase it all under More.",
  },
  server: {
    title: "Passes through to customs",
    text: "A number that you track or have saved, a declaration or registration that you submit, and your portal sign-in and documents go through Tiba's server. The server stores none of it and keeps it out of its logs.",
  },
  camera: {
    title: "Camera",
    text: "Barcodes are read on the phone, and no picture is saved or sent. On Android the scanner uses Google's ML Kit. Tiba removes the parts that upload its usage statistics, but this has not been verified on a device.",
  },
} as const;

export const about = {
  title: "About Tiba",
  tagline: "Indonesian for “to arrive”",
  version: "Version {{version}}",
  independence: {
    title: "Not a government app",
    text: "Tiba is independent. It is not made or endorsed by the Directorate General of Customs and Excise, and its estimates and explanations have no legal weight.",
  },
  sources: {
    title: "Sources",
    text: "Statuses come from customs, and exchange rates from the Ministry of Finance. Each estimate names the regulation that it follows. Flags are from flag-icons (MIT licence).",
  },
} as const;
