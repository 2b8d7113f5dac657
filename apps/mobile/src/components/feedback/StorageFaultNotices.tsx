import type { ReactElement } from "react";
import { useI18n } from "../../i18n";
import { deleteUnreadableRecords, useStorageFaults } from "../../services/storage/deviceStorage";
import type { StorageFault } from "../../services/storage/recordCodec";
import { ConfirmSheet } from "../sheets/ConfirmSheet";
import { useDisclosure } from "../sheets/useDisclosure";
import { Notice } from "./Notice";

function StorageFaultNotice({
  fault,
  recordCount,
}: {
  fault: StorageFault;
  recordCount: number;
}): ReactElement {
  const { t } = useI18n();
  const confirmation = useDisclosure();
  const title = t("storage.unreadable", { count: recordCount });
  // An update or a restart can still open these, so their deletion is not offered.
  const isRecoverable = fault === "newerFormat" || fault === "keyUnavailable";
  const action = isRecoverable
    ? undefined
    : { label: t("common.delete"), onPress: confirmation.open };
  return (
    <>
      <Notice
        tone="warning"
        icon="warning-outline"
        title={title}
        message={t(`storage.${fault}`)}
        action={action}
      />
      {confirmation.isOpen && (
        <ConfirmSheet
          title={title}
          message={t("storage.deleteWarning")}
          confirmLabel={t("common.delete")}
          onConfirm={() => deleteUnreadableRecords(fault)}
          onClose={confirmation.close}
        />
      )}
    </>
  );
}

/** Reports the stored records that could not be read, one notice per cause. */
export function StorageFaultNotices(): ReactElement[] {
  const faults = [...useStorageFaults().values()];
  return [...new Set(faults)].map((fault) => (
    <StorageFaultNotice
      key={fault}
      fault={fault}
      recordCount={faults.filter((recordFault) => recordFault === fault).length}
    />
  ));
}
