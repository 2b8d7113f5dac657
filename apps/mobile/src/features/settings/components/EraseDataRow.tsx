import type { ReactElement } from "react";
import { ConfirmSheet, ListRow, useDisclosure } from "../../../components";
import { i18n, useI18n } from "../../../i18n";
import { useStackNavigation } from "../../../navigation/routes";
import { queryClient } from "../../../services/queryClient";
import { showSnackbar } from "../../../services/snackbar";
import { eraseDeviceStorage } from "../../../services/storage/deviceStorage";
import { endPortalSession } from "../../auth";

export function EraseDataRow(): ReactElement {
  const { t } = useI18n();
  const navigation = useStackNavigation();
  const confirmation = useDisclosure();

  async function eraseAllData(): Promise<void> {
    await endPortalSession("signOut");
    if (!(await eraseDeviceStorage())) return;
    queryClient.clear();
    // New screens drop any text that is still typed in a field.
    navigation.reset({ routes: [{ name: "Tabs" }] });
    showSnackbar({ message: i18n.t("settings.erase.done") });
  }

  return (
    <>
      <ListRow
        icon="trash-outline"
        tone="danger"
        title={t("settings.erase.title")}
        titleColor="danger"
        onPress={confirmation.open}
      />
      {confirmation.isOpen && (
        <ConfirmSheet
          title={t("settings.erase.question")}
          message={t("settings.erase.message")}
          confirmLabel={t("settings.erase.confirm")}
          onConfirm={eraseAllData}
          onClose={confirmation.close}
        />
      )}
    </>
  );
}
