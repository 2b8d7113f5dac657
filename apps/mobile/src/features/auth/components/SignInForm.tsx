import { standardSchemaResolver } from "@hookform/resolvers/standard-schema";
import { useMutation } from "@tanstack/react-query";
import { credentialsSchema } from "@tiba/core";
import type { ReactElement } from "react";
import { FormProvider, useForm } from "react-hook-form";
import {
  Button,
  Card,
  FormTextField,
  IconButton,
  Notice,
  RequestErrorNotice,
  useDisclosure,
} from "../../../components";
import { useI18n } from "../../../i18n";
import { hasErrorKind } from "../../../services/http/requestError";
import { signInToPortal } from "../api";
import { usePortalSession } from "../portalSession";

const OFFICIAL_PORTAL_URL = "https://portal.beacukai.go.id";

export function SignInForm(): ReactElement {
  const { t } = useI18n();
  const hasExpired = usePortalSession((state) => state.expiredUserId !== undefined);
  const passwordVisibility = useDisclosure();
  const form = useForm({
    resolver: standardSchemaResolver(credentialsSchema),
    defaultValues: { username: "", password: "" },
  });
  const { mutate, isPending, error } = useMutation({ mutationFn: signInToPortal });
  const submitForm = form.handleSubmit((credentials) => {
    if (!isPending) mutate(credentials);
  });

  return (
    <FormProvider {...form}>
      <Card>
        {hasExpired && !error && (
          <Notice
            isAlert
            icon="time-outline"
            tone="warning"
            title={t("auth.expired.title")}
            message={t("auth.expired.message")}
          />
        )}
        <FormTextField
          name="username"
          nextName="password"
          label={t("auth.username")}
          placeholder={t("auth.usernamePlaceholder")}
          icon="person-outline"
          autoCapitalize="none"
          autoComplete="username"
        />
        <FormTextField
          name="password"
          label={t("auth.password")}
          placeholder={t("auth.password")}
          icon="lock-closed-outline"
          autoCapitalize="none"
          autoComplete="current-password"
          secureTextEntry={!passwordVisibility.isOpen}
          returnKeyType="go"
          onSubmitEditing={() => submitForm()}
          trailing={
            <IconButton
              icon={passwordVisibility.isOpen ? "eye-off-outline" : "eye-outline"}
              color="secondaryText"
              label={t(passwordVisibility.isOpen ? "auth.hidePassword" : "auth.showPassword")}
              onPress={passwordVisibility.toggleOpen}
            />
          }
        />
        {error && (
          <RequestErrorNotice
            error={error}
            message={
              hasErrorKind(error, "invalid-credentials") ? t("auth.checkCredentials") : undefined
            }
            officialUrl={OFFICIAL_PORTAL_URL}
          />
        )}
        <Button label={t("auth.signIn")} isBusy={isPending} onPress={submitForm} />
      </Card>
    </FormProvider>
  );
}
