import { formatRupiah, type PaymentVerdict } from "@tiba/core";
import type { ReactElement } from "react";
import {
  BottomSheet,
  Button,
  EmptyState,
  Notice,
  SheetBody,
  type IconAppearance,
} from "../../../components";
import { useI18n } from "../../../i18n";
import { useStackNavigation } from "../../../navigation/routes";
import { openContactChannel, usePhoneChannel } from "../../contact";

/** No verdict has the success tone, because none calls a request safe. */
const VERDICT_APPEARANCES: Record<PaymentVerdict["kind"], IconAppearance> = {
  doNotPay: { icon: "hand-left-outline", tone: "danger" },
  cannotTell: { icon: "help-outline", tone: "neutral" },
  noBill: { icon: "alert-outline", tone: "warning" },
  aboveAssessment: { icon: "trending-up-outline", tone: "warning" },
  belowAssessment: { icon: "trending-down-outline", tone: "neutral" },
  equalsAssessment: { icon: "receipt-outline", tone: "neutral" },
};

export function VerdictSheet({
  verdict,
  onClose,
}: {
  verdict: PaymentVerdict;
  onClose: () => void;
}): ReactElement {
  const { t, locale } = useI18n();
  const navigation = useStackNavigation();
  const phoneChannel = usePhoneChannel();
  const title =
    "assessedTotal" in verdict
      ? t(`paymentCheck.verdicts.${verdict.kind}.title`, {
          difference: formatRupiah(verdict.difference, locale),
          total: formatRupiah(verdict.assessedTotal, locale),
        })
      : t(`paymentCheck.verdicts.${verdict.kind}.title`);

  function callContactCentre(): void {
    if (phoneChannel) return void openContactChannel(phoneChannel);
    onClose();
    navigation.navigate("Contact");
  }

  return (
    <BottomSheet
      title={t("paymentCheck.result")}
      footer={<Button icon="call" label={t("paymentCheck.call")} onPress={callContactCentre} />}
      onClose={onClose}
    >
      <SheetBody>
        <EmptyState
          {...VERDICT_APPEARANCES[verdict.kind]}
          title={title}
          message={t(`paymentCheck.verdicts.${verdict.kind}.message`)}
        />
        {"isPaid" in verdict && verdict.isPaid && (
          <Notice
            icon="alert-circle-outline"
            tone="warning"
            message={t("tracking.assessment.paid")}
          />
        )}
      </SheetBody>
    </BottomSheet>
  );
}
