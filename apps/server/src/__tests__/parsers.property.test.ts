import fc from "fast-check";
import { expect, it } from "vitest";
import { documentListSchema, shipmentSchema } from "@tiba/core";
import { renderRatePage } from "../../../../dev/mocks/rates/ratePage";
import { mapStatusList } from "../upstreams/portal/mapDocuments";
import { wireStatusListSchema } from "../upstreams/portal/wireSchema";
import { parseRatePage } from "../upstreams/rates/parseRatePage";
import { mapShipment } from "../upstreams/tracking/mapShipment";
import { wireShipmentSchema } from "../upstreams/tracking/wireSchema";
import { UpstreamFormatError } from "../upstreams/upstreamHttp";

fc.configureGlobal({ seed: 20270109, numRuns: 1000 });

const FETCHED_AT = "2027-01-09T02:00:00.000Z";
const textArbitrary = fc.oneof(
  fc.string(),
  fc.string({ unit: "binary" }),
  fc.stringMatching(/^[\d.,]{1,8}$/),
);
const timeArbitrary = fc.stringMatching(
  /^20\d\d-[01]\d-[0-3]\dT[0-2]\d:[0-5]\d:00(\.\d{1,3})?(Z|\+07:00)?$/,
);

function renderUsdPage(quote) {
  return renderRatePage({
    decreeNumber: "1/2027",
    validFrom: "2027-01-06",
    validTo: "2027-01-12",
    rows: [{ currency: "USD", quote, change: 0 }],
  });
}

it("reads back any quote from a rate page", () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 1e9 }), (centCount) => {
      expect(parseRatePage(renderUsdPage(centCount / 100), FETCHED_AT)[0].ratePerUnit).toBe(
        centCount / 100,
      );
    }),
  );
});

it("rejects a rate page that breaks off into arbitrary text", () => {
  const page = renderUsdPage(16000);
  fc.assert(
    fc.property(fc.nat(page.indexOf("(USD)")), textArbitrary, (length, text) => {
      expect(() => parseRatePage(page.slice(0, length) + text, FETCHED_AT)).toThrow(
        UpstreamFormatError,
      );
    }),
  );
});

it("maps every tracking record that it accepts to a valid shipment", () => {
  const eventArbitrary = fc.record({
    waktuRekam: timeArbitrary,
    kodeStatus: textArbitrary,
    uraian: textArbitrary,
    totalBm: textArbitrary,
  });
  fc.assert(
    fc.property(eventArbitrary, (event) => {
      const { success, data } = wireShipmentSchema.safeParse({ statusTracking: [event] });
      fc.pre(success);
      expect(shipmentSchema.safeParse(mapShipment("EE314159268JP", data)).error).toBeUndefined();
    }),
  );
});

it("maps every portal row that it accepts to a valid document", () => {
  const rowArbitrary = fc.record({
    nomorAju: textArbitrary,
    kodeDokumen: textArbitrary,
    waktuStatus: fc.oneof(timeArbitrary, textArbitrary),
  });
  fc.assert(
    fc.property(rowArbitrary, (row) => {
      const { success, data } = wireStatusListSchema.safeParse({ dataStatus: [row] });
      fc.pre(success);
      expect(documentListSchema.safeParse(mapStatusList(data)).error).toBeUndefined();
    }),
  );
});
