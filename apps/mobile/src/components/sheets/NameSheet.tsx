import { useState, type ReactElement } from "react";
import { useI18n } from "../../i18n";
import { Button } from "../controls/Button";
import { TextField } from "../fields/TextField";
import { BottomSheet } from "./BottomSheet";
import { SheetBody } from "./SheetBody";

const MAX_NAME_LENGTH = 60;

interface NameSheetProps {
  title: string;
  placeholder: string;
  initialName?: string;
  /** Receives undefined for an empty name, and resolves with whether the name was stored. */
  onSave: (name: string | undefined) => Promise<boolean>;
  onClose: () => void;
}

/** Asks for the optional name of a saved record. It stays open when the write fails. */
export function NameSheet({
  title,
  placeholder,
  initialName = "",
  onSave,
  onClose,
}: NameSheetProps): ReactElement {
  const { t } = useI18n();
  const [text, setText] = useState(initialName);
  const [error, setError] = useState<string>();

  async function saveName(): Promise<void> {
    const name = text.trim();
    if (name.length > MAX_NAME_LENGTH)
      setError(t("common.nameTooLong", { maxLength: MAX_NAME_LENGTH }));
    else if (await onSave(name || undefined)) onClose();
    else setError(t("storage.writeFailed"));
  }

  return (
    <BottomSheet
      title={title}
      footer={<Button label={t("common.save")} onPress={saveName} />}
      onClose={onClose}
    >
      <SheetBody>
        <TextField
          autoFocus
          label={t("common.name")}
          placeholder={placeholder}
          returnKeyType="done"
          value={text}
          error={error}
          onChangeText={setText}
          onSubmitEditing={saveName}
        />
      </SheetBody>
    </BottomSheet>
  );
}
