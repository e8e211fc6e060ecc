import { randomUUID } from "expo-crypto";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { z } from "zod";

import { Avatar } from "~/components/ui/avatar";
import { Button } from "~/components/ui/button";
import { RowGroup } from "~/components/ui/card";
import { FormSheet } from "~/components/ui/form-sheet";
import { FormTextField } from "~/components/ui/form-text-field";
import { Notice } from "~/components/ui/notice";
import { QueryState } from "~/components/ui/query-state";
import { Text } from "~/components/ui/text";
import { showToast } from "~/components/ui/toast";
import type { CommentOutput, SubmissionDetail } from "~/lib/api/generated";
import { formatDateTime } from "~/lib/format/dates";
import { joinDetails } from "~/lib/format/text";
import { useSubmitForm } from "~/lib/hooks/use-submit-form";
import { textSchema } from "~/lib/input-schemas";
import { useCurrentUser, useHasRole } from "~/providers/account";
import { useAddComment, useCommentsQuery, useUnsentComments } from "~/services/comments";

const schema = z.object({ body: textSchema });

interface CommentListProps {
  submission: SubmissionDetail;
  onAdd: () => void;
}

interface CommentSheetProps {
  submission: SubmissionDetail;
  onClose: () => void;
}

export function CommentSheet({
  submission: { id, title, companyName },
  onClose,
}: CommentSheetProps): ReactElement {
  const { t } = useTranslation();
  const isClient = useHasRole(["client"]);
  const teamAudience = companyName
    ? t("comments.vendorAudience", { companyName })
    : t("comments.staffAudience");
  const addComment = useAddComment(id, t("comments.outboxTitle", { title }));
  const [commentId] = useState(() => randomUUID());
  const form = useSubmitForm({
    schema,
    defaultValues: { body: "" },
    async onSubmit({ body }) {
      showToast(t(`comments.${await addComment({ id: commentId, body })}`));
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      title={t("comments.add")}
      description={isClient ? t("comments.clientAudience") : teamAudience}
      confirmLabel={t("comments.send")}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="body"
        label={t("comments.label")}
        multiline
        autoFocus
      />
    </FormSheet>
  );
}

function CommentRow(props: { authorName: string; detail: string; body: string }): ReactElement {
  return (
    <View className="flex-row gap-3 px-3.5 py-3">
      <Avatar name={props.authorName} />
      <View className="flex-1">
        <Text variant="label">{props.authorName}</Text>
        <Text variant="caption" color="muted">
          {props.detail}
        </Text>
        <Text selectable className="pt-1">
          {props.body}
        </Text>
      </View>
    </View>
  );
}

export function CommentList({ submission, onAdd }: CommentListProps): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const query = useCommentsQuery(submission.id);
  const unsent = useUnsentComments(submission.id).filter(
    (item) => !query.data?.some(({ id }) => id === item.id),
  );
  const isClient = user.role === "client";
  const clientComment = query.data?.findLast(({ isFromClient }) => isFromClient);

  function renderComments(comments: CommentOutput[]): ReactElement {
    if (comments.length + unsent.length === 0) {
      const message = t(isClient ? "comments.clientEmptyMessage" : "comments.emptyMessage");
      return <Notice tone="neutral" icon="comment-outline" message={message} />;
    }
    return (
      <RowGroup>
        {comments.map(({ id, authorName, body, createdAt, isFromClient }) => (
          <CommentRow
            key={id}
            {...{ authorName, body }}
            detail={joinDetails(isFromClient && t("roles.client"), formatDateTime(createdAt))}
          />
        ))}
        {unsent.map(({ id, status, body }) => (
          <CommentRow
            key={id}
            authorName={user.name}
            body={String(body.body)}
            detail={t(status === "queued" ? "comments.waiting" : "comments.notSent")}
          />
        ))}
      </RowGroup>
    );
  }

  return (
    <>
      {/* With data, the screen's own offline notice covers a failed refresh. */}
      {query.data || unsent.length > 0 ? (
        renderComments(query.data ?? [])
      ) : (
        <QueryState query={query}>{renderComments}</QueryState>
      )}
      {clientComment && (
        <Notice
          tone="neutral"
          icon="eye-off-outline"
          message={t(isClient ? "comments.clientNoReplies" : "comments.staffNoReplies", {
            name: clientComment.authorName,
          })}
        />
      )}
      <Button
        variant="outline"
        size="compact"
        icon="comment-plus-outline"
        label={t("comments.add")}
        onPress={onAdd}
      />
    </>
  );
}
