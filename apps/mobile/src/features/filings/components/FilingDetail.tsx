import { useMutation } from "@tanstack/react-query";
import type { PropsWithChildren, ReactElement } from "react";
import { Button, Notice, RequestErrorNotice, ScrollBody, StackScreen } from "../../../components";
import { useI18n } from "../../../i18n";
import { useStackNavigation } from "../../../navigation/routes";
import { hasErrorKind } from "../../../services/http/requestError";
import { getDisplayState, type AnyFiling, type DisplayState } from "../filingPresentation";
import type { FilingService } from "../filingService";

function StateNotice({ filing }: { filing: AnyFiling }): ReactElement | null {
  const { t } = useI18n();
  if (filing.state === "rejected") {
    return (
      <Notice
        isAlert
        icon="close-circle-outline"
        tone="danger"
        title={t("filings.rejectedTitle")}
        message={filing.rejectReason ?? t("errors.refused.message")}
      />
    );
  }
  if (filing.state === "draft")
    return <Notice icon="create-outline" tone="neutral" message={t("filings.draftNote")} />;
  if (filing.isConfirmed) return null;
  return (
    <Notice
      isAlert
      icon="hourglass-outline"
      tone="warning"
      message={t("filings.unconfirmedNote")}
    />
  );
}

function RequestNotice({
  error,
  officialUrl,
}: {
  error: Error;
  officialUrl: string;
}): ReactElement {
  const { t } = useI18n();
  if (hasErrorKind(error, "record-not-found"))
    return (
      <Notice
        isAlert
        icon="arrow-undo-outline"
        tone="warning"
        message={t("filings.revertedNote")}
      />
    );
  if (hasErrorKind(error, "submission-in-progress"))
    return (
      <Notice isAlert icon="time-outline" tone="primary" message={t("filings.inProgressNote")} />
    );
  return <RequestErrorNotice error={error} officialUrl={officialUrl} />;
}

interface FilingDetailProps<Form, Content> extends PropsWithChildren {
  title: string;
  service: FilingService<Form, Content>;
  recordKey: string;
  filing: AnyFiling;
  onEdit: () => void;
}

/** The frame of a detail screen: the notices and actions of the record's state around `children`. */
export function FilingDetail<Form, Content>({
  title,
  service,
  recordKey,
  filing,
  onEdit,
  children,
}: FilingDetailProps<Form, Content>): ReactElement {
  const { t } = useI18n();
  const navigation = useStackNavigation();
  const { mutate, isPending, error } = useMutation({
    mutationFn: (sendFilingRequest: (recordKey: string) => Promise<void>) =>
      sendFilingRequest(recordKey),
  });

  async function deleteDraft(): Promise<void> {
    if (await service.store.deleteWithUndo(recordKey, t("filings.draftDeleted")))
      navigation.goBack();
  }

  async function editRejected(): Promise<void> {
    if (await service.reopenFiling(recordKey)) onEdit();
  }

  const refreshProps = {
    label: t("common.refresh"),
    isBusy: isPending,
    onPress: () => mutate(service.refreshFiling),
  };
  const footersByState: Partial<Record<DisplayState, ReactElement>> = {
    draft: (
      <>
        <Button
          isSecondary
          tone="danger"
          icon="trash-outline"
          label={t("common.delete")}
          onPress={deleteDraft}
        />
        <Button label={t("common.continue")} onPress={onEdit} />
      </>
    ),
    unconfirmed: (
      <>
        <Button isSecondary {...refreshProps} />
        <Button
          icon="paper-plane-outline"
          label={t("common.retry")}
          isBusy={isPending}
          onPress={() => mutate(service.resendFiling)}
        />
      </>
    ),
    submitted: <Button icon="refresh" {...refreshProps} />,
    rejected: <Button icon="create-outline" label={t("common.edit")} onPress={editRejected} />,
  };

  return (
    <StackScreen title={title} footer={footersByState[getDisplayState(filing)]}>
      <ScrollBody>
        {error && <RequestNotice error={error} officialUrl={service.officialUrl} />}
        <StateNotice filing={filing} />
        {children}
      </ScrollBody>
    </StackScreen>
  );
}
