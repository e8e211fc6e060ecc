import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Avatar } from "~/components/ui/avatar";
import { Badge } from "~/components/ui/badge";
import { Card } from "~/components/ui/card";
import { Icon } from "~/components/ui/icon";
import { Text } from "~/components/ui/text";
import type { NewsOutput } from "~/lib/api/generated";
import { formatDateTime } from "~/lib/format/dates";
import { joinDetails } from "~/lib/format/text";
import { useIsNarrow } from "~/lib/hooks/use-is-narrow";

import { describePostScope, formatPostAge } from "./post-details";

const PREVIEW_LINE_COUNT = 3;

interface PostCardProps {
  post: NewsOutput;
  isUnread?: boolean;
  /** Shows the whole body and the exact time. */
  isExpanded?: boolean;
}

export function PostCard({ post, isUnread, isExpanded }: PostCardProps): ReactElement {
  const { t } = useTranslation();
  const time = isExpanded ? formatDateTime(post.postedAt) : formatPostAge(post);
  const isNarrow = useIsNarrow();
  const unreadBadge = isUnread && (
    <Badge tone="warning" icon="circle-medium" label={t("news.new")} />
  );
  return (
    <Card className="lg:p-6">
      {isNarrow && unreadBadge}
      <View className="flex-row items-center gap-3">
        <Avatar name={post.authorName} />
        <View className="flex-1">
          <Text variant="label" numberOfLines={1}>
            {post.authorName}
          </Text>
          <Text variant="caption" color="muted">
            {joinDetails(time, post.editedAt && t("news.edited"))}
          </Text>
        </View>
        {!isNarrow && unreadBadge}
      </View>
      {isExpanded ? (
        <>
          <Text role="heading" aria-level={2} variant="title" selectable>
            {post.title}
          </Text>
          <Text selectable>{post.body}</Text>
        </>
      ) : (
        <View className="gap-1">
          <Text variant="heading" numberOfLines={PREVIEW_LINE_COUNT}>
            {post.title}
          </Text>
          <Text color="muted" numberOfLines={PREVIEW_LINE_COUNT}>
            {post.body.replace(/\s+/g, " ")}
          </Text>
        </View>
      )}
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Badge
          tone={post.siteId ? "primary" : "neutral"}
          icon={post.siteId ? "map-marker-outline" : "domain"}
          label={describePostScope(post)}
        />
        {post.readCount !== null && (
          <View className="flex-row items-center gap-1.5">
            <Icon name="eye-outline" size={18} color="muted" />
            <Text variant="caption" color="muted">
              {t("news.readCount", { count: post.readCount })}
            </Text>
          </View>
        )}
      </View>
    </Card>
  );
}
