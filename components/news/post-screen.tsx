import { useEffect, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { navigateBack } from "~/components/shell/navigation";
import { Screen } from "~/components/shell/screen";
import { useScreenButtons } from "~/components/shell/use-screen-buttons";
import { Button } from "~/components/ui/button";
import { ConfirmSheet } from "~/components/ui/confirm-sheet";
import { QueryState } from "~/components/ui/query-state";
import { showToast } from "~/components/ui/toast";
import { parseFailure } from "~/lib/api/errors";
import { describeError } from "~/lib/format/errors";
import { useCurrentUser } from "~/providers/account";
import { recordPostsRead, useNewsPostQuery, useRemoveNewsPost } from "~/services/news";

import { PostCard } from "./post-card";
import { PostSheet } from "./post-sheet";

export function PostScreen({ postId }: { postId: string }): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { buttonLayout, buildScreenProps } = useScreenButtons();
  const removePost = useRemoveNewsPost();
  // Disabled during removal, whose live event would refetch the post and get a 404.
  const query = useNewsPostQuery(postId, { enabled: removePost.isIdle || removePost.isError });
  const [openSheet, setOpenSheet] = useState<"edit" | "remove" | null>(null);
  const post = parseFailure(query.error).status === 404 ? undefined : query.data;
  const isAuthor = post?.authorId === user.id;
  const isUnread = post?.unread;

  useEffect(() => {
    if (isUnread) recordPostsRead(user.id, [postId]);
  }, [isUnread, postId, user.id]);

  function handleRemoved(): void {
    setOpenSheet(null);
    showToast(t("news.removed"));
    navigateBack("/news");
  }

  const buttons = post && (user.role === "admin" || (isAuthor && user.role === "supervisor")) && (
    <>
      <Button
        variant="dangerOutline"
        label={t("news.remove")}
        onPress={() => setOpenSheet("remove")}
        {...buttonLayout}
      />
      {isAuthor && (
        <Button label={t("news.edit")} onPress={() => setOpenSheet("edit")} {...buttonLayout} />
      )}
    </>
  );
  return (
    <Screen title={t("modules.news")} onRefresh={query.refetch} {...buildScreenProps(buttons)}>
      <QueryState query={query}>{(data) => <PostCard post={data} isExpanded />}</QueryState>
      {post && openSheet === "edit" && <PostSheet post={post} onClose={() => setOpenSheet(null)} />}
      {openSheet === "remove" && (
        <ConfirmSheet
          isDestructive
          title={t("news.removeTitle")}
          description={t("news.removeMessage")}
          confirmLabel={t("news.remove")}
          isLoading={removePost.isPending}
          onConfirm={() =>
            removePost.mutate({ path: { id: postId } }, { onSuccess: handleRemoved })
          }
          onClose={() => setOpenSheet(null)}
          error={removePost.error ? describeError(removePost.error) : undefined}
        />
      )}
    </Screen>
  );
}
