import type { ReactElement } from "react";
import {
  ChoiceSheet,
  ListRow,
  useDisclosure,
  type Choice,
  type IconName,
} from "../../../components";

interface SettingRowProps<Value extends string> {
  icon: IconName;
  title: string;
  choices: Choice<Value>[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

export function SettingRow<Value extends string>({
  icon,
  ...sheetProps
}: SettingRowProps<Value>): ReactElement {
  const sheet = useDisclosure();
  const { title, choices, selectedValue } = sheetProps;
  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        subtitle={choices.find((choice) => choice.value === selectedValue)?.title}
        onPress={sheet.open}
      />
      {sheet.isOpen && <ChoiceSheet {...sheetProps} onClose={sheet.close} />}
    </>
  );
}
