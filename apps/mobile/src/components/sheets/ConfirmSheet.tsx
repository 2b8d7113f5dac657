import type { ReactElement } from "react";
import { useI18n } from "../../i18n";
import { ThemedText } from "../content/ThemedText";
import { Button } from "../controls/Button";
import { BottomSheet } from "./BottomSheet";
import { SheetBody } from "./SheetBody";

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  onClose: () => void;
}

/** Asks before an action that cannot be undone. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  onConfirm,
  onClose,
}: ConfirmSheetProps): ReactElement {
  const { t } = useI18n();

  function confirmAction(): void {
    onClose();
    onConfirm();
  }

  const footer = (
    <>
      <Button isSecondary tone="neutral" label={t("common.cancel")} onPress={onClose} />
      <Button tone="danger" label={confirmLabel} onPress={confirmAction} />
    </>
  );
  return (
    <BottomSheet title={title} footer={footer} onClose={onClose}>
      <SheetBody>
        <ThemedText color="secondaryText">{message}</ThemedText>
      </SheetBody>
    </BottomSheet>
  );
}
