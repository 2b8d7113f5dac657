import {
  formatFullDate,
  formatMoney,
  formatRupiah,
  getObjectionDeadline,
  type AssessedAmounts,
  type Calculation,
} from "@tiba/core";

export interface ObjectionFacts {
  waybill: string;
  assessment: AssessedAmounts;
  calculation: Calculation;
}

/** The message is in Indonesian in either app language, because the carrier's staff read it. */
export function formatObjectionMessage({
  waybill,
  assessment,
  calculation,
}: ObjectionFacts): string {
  const { input, estimate } = calculation;
  const formatInput = (amount: string): string => formatMoney(amount, input.currency, "id");
  const formatLevy = (amount: number): string => formatRupiah(amount, "id");
  return [
    `Dengan hormat, saya penerima kiriman dengan nomor resi ${waybill}.`,
    `Pada ${formatFullDate(assessment.at, "id")} kiriman ini dikenai tagihan ${formatLevy(assessment.total)} ` +
      `(bea masuk ${formatLevy(assessment.duty)} dan pajak ${formatLevy(assessment.taxes)}). ` +
      `Dengan harga barang ${formatInput(estimate.goodsValue)} dan ongkos kirim ${formatInput(input.freight)}, ` +
      `perkiraan saya ${formatLevy(estimate.total)}.`,
    "Mohon kirimkan salinan SPPBMCP beserta rinciannya, dan bantu saya mengajukan keberatan " +
      `paling lambat ${formatFullDate(getObjectionDeadline(assessment.at), "id")}. Terima kasih.`,
  ].join("\n\n");
}
