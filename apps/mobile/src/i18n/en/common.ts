export const common = {
  tabs: { Home: "Home", Track: "Track", Calculator: "Calculator", More: "More" },
  back: "Back",
  goBack: "Go back",
  cancel: "Cancel",
  choose: "Choose",
  clear: "Clear",
  close: "Close",
  continue: "Continue",
  copyNumber: "Copy number",
  copied: "Copied",
  copiedInstead: "No app can open this, so {{value}} was copied.",
  delete: "Delete",
  deleteNamed: "Delete {{name}}",
  deletedNamed: "{{name}} deleted",
  done: "Done",
  edit: "Edit",
  editNamed: "Edit {{name}}",
  loading: "Loading",
  name: "Name",
  nameTooLong: "Use at most {{maxLength}} characters",
  addName: "Add a name",
  rename: "Rename",
  no: "No",
  yes: "Yes",
  offlineBanner: "You can still open saved parcels and declarations.",
  openOfficialPage: "Open the official page",
  optional: "Optional",
  refresh: "Refresh",
  remove: "Remove",
  retry: "Retry",
  save: "Save",
  undo: "Undo",
  ambiguousAmount:
    "Do you mean {{groupedReading}} or {{decimalReading}}? Use no thousands separator and at most 2 decimals.",
  lastChecked: "Last checked {{time}}.",
} as const;

export const errors = {
  offline: { title: "You're offline", message: "Connect to the internet and try again." },
  timeout: {
    title: "This is taking too long",
    message: "The service is slow right now. Try again.",
  },
  unreachable: {
    title: "Can't reach Tiba",
    message:
      "Check your connection. On public Wi-Fi, you may need to sign in to the network first.",
  },
  refused: { title: "Request declined", message: "It gave no reason." },
  rateLimited: { title: "Too many requests", message: "Wait a minute, then try again." },
  notConfigured: {
    title: "This service is not connected",
    message: "Use the official page for now.",
  },
  invalid: {
    title: "Some details were not accepted",
    message: "Check what you entered, and update Tiba if this happens again.",
  },
  unavailable: { title: "The service has a problem", message: "Try again in a few minutes." },
  crash: {
    title: "Something went wrong",
    message: "What you saved is still on this phone.",
    restart: "Restart Tiba",
  },
} as const;

export const storage = {
  writeFailed: "Couldn't save on this phone. Free up some space and try again.",
  writeBlocked: "Not saved: it would replace data that can't be opened. See the notice on Home.",
  unreadable_one: "{{count}} saved record can't be opened",
  unreadable_other: "{{count}} saved records can't be opened",
  damaged: "The data is damaged and was left untouched. Everything else still works.",
  newerFormat: "The data comes from a newer version of Tiba. Update the app to open it.",
  keyLost:
    "This phone no longer has the key that protects your earlier declarations and IMEI registrations. What you submitted stays valid at customs.",
  keyUnavailable:
    "The phone's secure storage didn't respond. Nothing is lost: close Tiba and open it again.",
  deleteWarning: "Delete what can't be opened? Your other data stays. This can't be undone.",
} as const;

export const scanner = {
  undetermined: {
    title: "Scan with your camera",
    message: "Tiba uses the camera only to read barcodes. No picture is saved or sent.",
  },
  denied: {
    title: "The camera wasn't allowed",
    message: "Continue to allow it, or type the number instead.",
  },
  blocked: {
    title: "The camera is turned off for Tiba",
    message: "Allow it in your phone's settings, or type the number instead.",
  },
  openSettings: "Open settings",
  torch: "Torch",
  torchOff: "Torch off",
  manualEntry: "Type the number",
} as const;

export const validation = {
  invalid: "Check this field",
  required: "Fill this in",
  choiceRequired: "Choose one",
  tooLong: "Use at most 100 characters",
  empty: "Enter an amount",
  zero: "Enter an amount above 0",
  negative: "The amount can't be negative",
  notANumber: "Use digits only, such as 1250.50",
  misplacedSeparator: "A dot, comma or space is in the wrong place",
  tooManyDecimals: "Use at most 2 decimals",
  tooLarge: "Use at most 12 digits before the decimals",
  currencyMismatch: "This amount has another currency's symbol",
  quantityRange: "Enter a whole number from 1 to 9,999",
  waybillFormat: "Use 6 to 30 letters, digits and hyphens",
  nameFormat: "Use the letters of the name in the passport",
  passportFormat: "Use 5 to 15 letters and digits",
  flightFormat: "Use the airline code and number, such as GA 875",
  dateFormat: "Use day, month and year, such as 17/08/1990",
  dateNonexistent: "This date doesn't exist. Put the day first.",
  birthDateRange: "Use a date from 1900 up to today",
  arrivalPast: "This date has passed in Indonesia. Choose today or later.",
  arrivalTooFar: "You can submit from 3 days before you arrive",
  arrivalTooOld: "Registration closes 60 days after arrival",
  answerRequired: "Answer Yes or No",
  confirmationRequired: "Confirm this to submit",
  imeiInvalid: "Invalid IMEI",
  imeiSame: "IMEI 2 must differ from IMEI 1",
  imeiDuplicate: "Another device already has this IMEI",
} as const;
