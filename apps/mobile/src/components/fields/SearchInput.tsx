import type { ReactElement } from "react";
import { useI18n } from "../../i18n";
import { IconButton } from "../controls/IconButton";
import { TextField, type TextFieldProps } from "./TextField";

export interface SearchInputProps extends TextFieldProps {
  value: string;
  onChangeText: (query: string) => void;
}

export function SearchInput(props: SearchInputProps): ReactElement {
  const { t } = useI18n();
  return (
    <TextField
      isLabelHidden
      icon="search-outline"
      placeholder={props.label}
      autoCapitalize="none"
      returnKeyType="search"
      trailing={
        props.value !== "" && (
          <IconButton
            icon="close-circle"
            color="secondaryText"
            size={20}
            label={t("common.clear")}
            onPress={() => props.onChangeText("")}
          />
        )
      }
      {...props}
    />
  );
}
