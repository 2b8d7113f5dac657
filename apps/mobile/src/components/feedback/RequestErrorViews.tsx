import type { TFunction } from "i18next";
import type { ReactElement } from "react";
import { useI18n } from "../../i18n";
import {
  hasErrorKind,
  toRequestError,
  type RequestErrorKind,
} from "../../services/http/requestError";
import type { LabeledAction } from "../../services/snackbar";
import { openExternalLink } from "../../services/systemActions";
import type { IconAppearance } from "../content/IconTile";
import { Button } from "../controls/Button";
import { EmptyState } from "./EmptyState";
import { Notice } from "./Notice";
import { Skeleton } from "./Skeleton";
import { useAnnouncement } from "./useAnnouncement";

const CUSTOMS_WEBSITE_URL = "https://www.beacukai.go.id";

const APPEARANCES = {
  offline: { icon: "cloud-offline-outline", tone: "neutral" },
  timeout: { icon: "time-outline", tone: "warning" },
  unreachable: { icon: "wifi-outline", tone: "warning" },
  refused: { icon: "hand-left-outline", tone: "danger" },
  rateLimited: { icon: "hourglass-outline", tone: "warning" },
  notConfigured: { icon: "unlink-outline", tone: "neutral" },
  invalid: { icon: "alert-circle-outline", tone: "danger" },
  unavailable: { icon: "construct-outline", tone: "warning" },
} satisfies Record<string, IconAppearance>;

const CATEGORIES_BY_KIND: Partial<Record<RequestErrorKind, keyof typeof APPEARANCES>> = {
  offline: "offline",
  timeout: "timeout",
  unreachable: "unreachable",
  "upstream-timeout": "timeout",
  "upstream-refusal": "refused",
  "invalid-credentials": "refused",
  "rate-limited": "rateLimited",
  "upstream-rate-limited": "rateLimited",
  "service-not-configured": "notConfigured",
  "invalid-request": "invalid",
  "payload-too-large": "invalid",
};

interface RequestErrorProps {
  error: unknown;
  /** Replaces the error's advice, for example with the time of the data that stays on screen. */
  message?: string;
  /** Offered instead of Retry when the service is not connected. Default: the customs website. */
  officialUrl?: string;
  onRetry?: () => void;
}

type ErrorDescription = IconAppearance & { title: string; message: string; action?: LabeledAction };

function describeRequestError(
  { error, message, officialUrl = CUSTOMS_WEBSITE_URL, onRetry }: RequestErrorProps,
  t: TFunction,
): ErrorDescription {
  const { kind, detail } = toRequestError(error);
  const category = CATEGORIES_BY_KIND[kind] ?? "unavailable";
  const serviceMessage = category === "refused" ? detail : undefined;
  return {
    ...APPEARANCES[category],
    title: t(`errors.${category}.title`),
    message:
      [serviceMessage, message].filter(Boolean).join("\n") || t(`errors.${category}.message`),
    action:
      category === "notConfigured"
        ? { label: t("common.openOfficialPage"), onPress: () => openExternalLink(officialUrl) }
        : onRetry && { label: t("common.retry"), onPress: onRetry },
  };
}

/** A failed request on a screen that has nothing else to show. */
export function RequestErrorState(props: RequestErrorProps): ReactElement {
  const { action, ...description } = describeRequestError(props, useI18n().t);
  useAnnouncement(description.title);
  return <EmptyState {...description}>{action && <Button {...action} />}</EmptyState>;
}

/** A failed request, above content that stays on screen. */
export function RequestErrorNotice(props: RequestErrorProps): ReactElement {
  const { action, ...description } = describeRequestError(props, useI18n().t);
  return (
    <Notice
      isAlert
      {...description}
      action={hasErrorKind(props.error, "offline") ? undefined : action}
    />
  );
}

/** A placeholder for content that is not loaded: a skeleton, or the request's error. */
export function PendingRequest({
  lineCounts,
  ...errorProps
}: RequestErrorProps & { lineCounts: number[] }): ReactElement {
  return errorProps.error ? (
    <RequestErrorState {...errorProps} />
  ) : (
    <Skeleton lineCounts={lineCounts} />
  );
}
