import { getJakartaDate, toJakartaTime } from "@tiba/core";
import type { DateTime } from "luxon";

type Step = [processCode: string, description: string];

interface DocumentTemplate {
  documentCode: string;
  steps: Step[];
  response?: { description: string; messages: string[] };
}

const RECEIVED: Step = ["100", "Penerimaan Data"];
const VALIDATED: Step = ["110", "Validasi"];
const CHANNELLED: Step = ["240", "Penjaluran"];

const TEMPLATES: DocumentTemplate[] = [
  {
    documentCode: "20",
    steps: [RECEIVED, VALIDATED, CHANNELLED, ["400", "Pemeriksaan Dokumen"]],
    response: {
      description: "Permintaan dokumen",
      messages: ["Lampirkan invoice asli dan bukti transfer."],
    },
  },
  {
    documentCode: "30",
    steps: [RECEIVED, VALIDATED, ["500", "Gate In TPS"]],
    response: { description: "NPE", messages: [] },
  },
  {
    documentCode: "20",
    steps: [RECEIVED, CHANNELLED, ["300", "Pemeriksaan Fisik"]],
    response: { description: "SPJM", messages: ["Siapkan barang untuk pemeriksaan fisik."] },
  },
  { documentCode: "11", steps: [RECEIVED, ["800", "Selesai Proses"]] },
  {
    documentCode: "20",
    steps: [RECEIVED, VALIDATED, CHANNELLED, ["800", "Selesai Proses"]],
    response: { description: "SPPB", messages: [] },
  },
  { documentCode: "23", steps: [RECEIVED, VALIDATED, ["510", "Gate In TPB"]] },
  {
    documentCode: "20",
    steps: [RECEIVED, ["120", "Reject"]],
    response: {
      description: "Nota penolakan",
      messages: ["Nomor BC 1.1 tidak sesuai dengan manifes."],
    },
  },
];

/** Submissions are spread over the last 60 days, starting yesterday. */
function getSubmissionTime(index: number, documentCount: number): DateTime {
  const daysAgo = 1 + Math.floor((index * 60) / documentCount);
  return toJakartaTime(getJakartaDate())
    .minus({ days: daysAgo })
    .set({ hour: 8, minute: (index * 7 + 12) % 60 });
}

function buildNumber(
  documentCode: string,
  submissionTime: DateTime,
  sequenceNumber: number,
): string {
  return `0403${documentCode}123456${submissionTime.toFormat("yyyyMMdd")}${String(sequenceNumber).padStart(6, "0")}`;
}

/** Formats without a zone and with 0 to 3 fractional digits, as the portal does. */
function formatStepTime(submissionTime: DateTime, stepIndex: number): string {
  const fraction = ["", ".4", ".03", ".127"][Math.floor(stepIndex) % 4];
  return `${submissionTime.plus({ minutes: stepIndex * 94 }).toFormat("yyyy-MM-dd HH:mm:ss")}${fraction}`;
}

/** Returns the rows of `documentCount` customs documents, not in time order. */
export function buildStatusRows(documentCount: number): {
  dataStatus: object[];
  dataRespon: object[];
} {
  const dataStatus: object[] = [];
  const dataRespon: object[] = [];
  TEMPLATES.forEach(({ documentCode, steps, response }, templateIndex) => {
    for (let index = templateIndex; index < documentCount; index += TEMPLATES.length) {
      const submissionTime = getSubmissionTime(index, documentCount);
      const nomorAju = buildNumber(documentCode, submissionTime, documentCount + 170 - index);
      steps.forEach(([kodeProses, keterangan], stepIndex) => {
        dataStatus.push({
          nomorAju,
          kodeProses,
          keterangan,
          kodeDokumen: documentCode,
          waktuStatus: formatStepTime(submissionTime, stepIndex),
        });
      });
      if (!response) continue;
      dataRespon.push({
        nomorAju,
        nomorRespon: `${nomorAju.slice(-6)}/KPU.1/${submissionTime.year}`,
        // Halfway between the last two steps.
        waktuRespon: formatStepTime(submissionTime, steps.length - 1.5),
        keterangan: response.description,
        pesan: response.messages,
      });
    }
  });
  return { dataStatus: dataStatus.reverse(), dataRespon };
}

export function buildManifestHistory(number: string): object[] {
  const submissionDate = toJakartaTime(number.slice(12, 20)).toFormat("dd-MM-yyyy");
  return [
    {
      nomor_aju: number,
      waktu_rekam: `${submissionDate} 09:15:00`,
      status: "Nomor BC 1.1 diterbitkan",
    },
  ];
}

export function buildExciseRows(): object[] {
  const statuses = ["Persetujuan Kepala Kantor", "Selesai", null, "Selesai", "Selesai"];
  return statuses.map((status, index) => {
    const submissionTime = getSubmissionTime(index, 2 * statuses.length);
    return {
      nomorAju: buildNumber("05", submissionTime, 40 - index),
      tanggalAju: formatStepTime(submissionTime, 0),
      status,
    };
  });
}
