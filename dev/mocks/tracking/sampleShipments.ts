import { addCalendarDays, getJakartaDate, toJakartaTime } from "@tiba/core";
import { SAMPLE_WAYBILLS } from "./sampleWaybills";

/** The authority's wording for the status codes that the samples use. */
const DESCRIPTIONS = {
  100: "DOKUMEN DITERIMA UNTUK DIPROSES BEA CUKAI",
  102: "BARANG TELAH MELALUI PEMINDAI (X-RAY)",
  203: "SELESAI VALIDASI SISTEM BEA CUKAI",
  205: "PENELITIAN OLEH PEJABAT BEA CUKAI",
  303: "PENERBITAN KODE PENAGIHAN (BILLING)",
  304: "BARANG TERKENA ATURAN LARANGAN/PEMBATASAN",
  305: "PERMINTAAN DOKUMEN OLEH PEJABAT BEA CUKAI",
  401: "PENETAPAN SPPBMCP",
  402: "PENETAPAN SPTNP (KEKURANGAN/KELEBIHAN PEMBAYARAN)",
  403: "PERSETUJUAN KELUAR DENGAN PEMBEBASAN BEA MASUK DAN PAJAK",
  405: "SPPBMCP TELAH DILUNASI",
  408: "BARANG KELUAR DARI GUDANG",
  777: "MENUNGGU KONFIRMASI INSTANSI TERKAIT",
  919: "RE-EKSPOR",
};

interface SampleEvent {
  code: keyof typeof DESCRIPTIONS;
  daysAgo: number;
  /** Clock time in WIB. */
  time: string;
  amounts?: Record<string, number | string>;
}

interface SampleShipment {
  carrier: string;
  office: string;
  totalCif?: number;
  events: SampleEvent[];
}

const POSTAL_ROUTE = { carrier: "POS INDONESIA", office: "Pasar Baru" };
const AIRPORT_OFFICE = "Soekarno-Hatta";

const SAMPLE_SHIPMENTS: Record<string, SampleShipment> = {
  [SAMPLE_WAYBILLS.assessed]: {
    ...POSTAL_ROUTE,
    totalCif: 125,
    events: [
      { code: 100, daysAgo: 3, time: "16:42" },
      { code: 205, daysAgo: 2, time: "10:05" },
      {
        code: 401,
        daysAgo: 1,
        time: "14:20",
        amounts: { totalBm: 500000, totalBmad: 0, totalPpn: 275000, totalPph: 125000 },
      },
    ],
  },
  [SAMPLE_WAYBILLS.documentsRequested]: {
    ...POSTAL_ROUTE,
    events: [
      { code: 100, daysAgo: 4, time: "15:04" },
      { code: 102, daysAgo: 3, time: "11:30" },
      { code: 305, daysAgo: 2, time: "09:12" },
    ],
  },
  [SAMPLE_WAYBILLS.releasedExempt]: {
    carrier: "DHL EXPRESS",
    office: AIRPORT_OFFICE,
    totalCif: 64,
    events: [
      { code: 100, daysAgo: 3, time: "07:48" },
      { code: 203, daysAgo: 3, time: "08:15" },
      { code: 403, daysAgo: 2, time: "13:02" },
      { code: 408, daysAgo: 1, time: "09:40" },
    ],
  },
  [SAMPLE_WAYBILLS.inReview]: {
    carrier: "FEDEX",
    office: AIRPORT_OFFICE,
    events: [
      { code: 100, daysAgo: 2, time: "21:17" },
      { code: 205, daysAgo: 1, time: "10:26" },
    ],
  },
  [SAMPLE_WAYBILLS.restricted]: {
    ...POSTAL_ROUTE,
    events: [
      { code: 100, daysAgo: 7, time: "13:11" },
      { code: 102, daysAgo: 6, time: "08:54" },
      { code: 304, daysAgo: 5, time: "15:33" },
    ],
  },
  [SAMPLE_WAYBILLS.reassessed]: {
    carrier: "UPS",
    office: AIRPORT_OFFICE,
    totalCif: 110,
    events: [
      { code: 100, daysAgo: 9, time: "06:30" },
      {
        code: 401,
        daysAgo: 8,
        time: "11:45",
        amounts: { totalBm: "440000", totalPpn: "242000", totalPph: "110000" },
      },
      { code: 205, daysAgo: 4, time: "09:20" },
      {
        code: 401,
        daysAgo: 2,
        time: "16:08",
        amounts: { totalBm: "132000", totalPpn: "208120", totalPph: "0" },
      },
    ],
  },
  [SAMPLE_WAYBILLS.corrected]: {
    ...POSTAL_ROUTE,
    events: [
      { code: 100, daysAgo: 6, time: "12:02" },
      { code: 401, daysAgo: 5, time: "10:37", amounts: { totalBm: 96000, totalPpn: 151360 } },
      { code: 402, daysAgo: 1, time: "14:51" },
    ],
  },
  [SAMPLE_WAYBILLS.releasedPaid]: {
    carrier: "PT CONTOH KARGO",
    office: AIRPORT_OFFICE,
    events: [
      { code: 100, daysAgo: 6, time: "05:58" },
      { code: 401, daysAgo: 5, time: "09:14", amounts: { totalBm: 133000, totalPpn: 209160 } },
      { code: 405, daysAgo: 4, time: "11:03" },
      { code: 408, daysAgo: 4, time: "15:47" },
      { code: 303, daysAgo: 3, time: "00:10", amounts: { totalBilling: 48250000 } },
    ],
  },
  [SAMPLE_WAYBILLS.reExported]: {
    ...POSTAL_ROUTE,
    events: [
      { code: 100, daysAgo: 38, time: "14:25" },
      { code: 304, daysAgo: 36, time: "10:19" },
      { code: 919, daysAgo: 3, time: "13:40" },
    ],
  },
  [SAMPLE_WAYBILLS.unknownCode]: {
    ...POSTAL_ROUTE,
    events: [
      { code: 100, daysAgo: 2, time: "17:36" },
      { code: 777, daysAgo: 1, time: "08:44" },
    ],
  },
};

/** Returns the tracking service's response body for `waybill`, dated relative to today. */
export function buildWireShipment(waybill: string): object | undefined {
  const sample = SAMPLE_SHIPMENTS[waybill];
  if (!sample) return undefined;
  const currentDate = getJakartaDate();
  const events = sample.events.map(({ code, daysAgo, time, amounts }) => ({
    waktuRekam: toJakartaTime(`${addCalendarDays(currentDate, -daysAgo)}T${time}`)
      .toUTC()
      .toISO(),
    kodeStatus: String(code),
    // The service pads descriptions and does not sort events.
    uraian: `${DESCRIPTIONS[code]} `,
    namaKantor: sample.office,
    ...amounts,
  }));
  return {
    nomorBarang: waybill,
    namaPemberitahu: sample.carrier,
    namaPenerima: "PENERIMA CONTOH",
    namaPengirim: "EXAMPLE SHOP",
    totalCif: sample.totalCif,
    statusTracking: events.reverse(),
  };
}
