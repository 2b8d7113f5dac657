import { findParcelStatus } from "@tiba/core";
import * as en from "../en";
import * as id from "../id";

function listPlaceholders(messages) {
  if (typeof messages === "string") return (messages.match(/{{\w+}}/g) ?? []).sort();
  return Object.fromEntries(
    Object.entries(messages).map(([key, value]) => [key, listPlaceholders(value)]),
  );
}

it("has the same keys and placeholders in both languages", () => {
  expect(listPlaceholders(id)).toEqual(listPlaceholders(en));
});

it("explains the 51 parcel status codes", () => {
  expect(Object.keys(en.parcelStatuses).filter(findParcelStatus)).toHaveLength(51);
});

it("labels the 45 document process codes", () => {
  expect(Object.keys(en.documentStatuses)).toHaveLength(45);
});
