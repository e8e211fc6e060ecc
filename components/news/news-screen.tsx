import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { UnreadFilter } from "~/components/notifications/unread-filter";
import { Screen } from "~/components/shell/screen";
import type { EmptyStateProps } from "~/components/ui/empty-state";
import { PagedList } from "~/components/ui/paged-list";
import { MANAGER_ROLES } from "~/lib/roles";
import { useCurrentUser, useHasRole } from "~/providers/account";
import {
  recordPostsRead,
  useNewsFeedQuery,
  useUnreadLookup,
  useUnreadNewsQuery,
} from "~/services/news";

import { PostCard } from "./post-card";
import { PostSheet } from "./post-sheet";

export function NewsScreen(): ReactElement {
  const { t } = useTranslation();
  const userId = useCurrentUser().id;
  const feedQuery = useNewsFeedQuery();
  const unreadQuery = useUnreadNewsQuery();
  const isUnread = useUnreadLookup();
  const [isUnreadOnly, setIsUnreadOnly] = useState(false);
  const [isComposing, setIsComposing] = useState(false);
  const unreadIds = unreadQuery.data?.map((post) => post.id) ?? [];
  const compose = useHasRole(MANAGER_ROLES)
    ? {
        label: t("news.compose"),
        icon: "pencil-outline" as const,
        onPress: () => setIsComposing(true),
      }
    : undefined;
  const empty: EmptyStateProps = isUnreadOnly
    ? {
        icon: "check-all",
        title: t("news.caughtUpTitle"),
        message: t("news.caughtUpMessage"),
        action: { label: t("news.seeAll"), onPress: () => setIsUnreadOnly(false) },
      }
    : {
        icon: "newspaper-variant-outline",
        title: t("news.emptyTitle"),
        message: t("news.emptyMessage"),
        action: compose,
      };
  return (
    <Screen title={t("modules.news")} layout="list" primaryAction={compose}>
      <View className="flex-1 gap-3 lg:max-w-[756px]">
        <UnreadFilter
          allLabel={t("news.all")}
          isUnreadOnly={isUnreadOnly}
          hasUnread={unreadIds.length > 0}
          onChange={setIsUnreadOnly}
          onMarkAllRead={() => recordPostsRead(userId, unreadIds)}
        />
        <PagedList
          query={isUnreadOnly ? unreadQuery : feedQuery}
          empty={empty}
          renderItem={({ item: post }) => (
            <Pressable
              role="button"
              onPress={() => router.push(`/news/${post.id}`)}
              className="pb-3 active:opacity-70"
            >
              <PostCard post={post} isUnread={isUnread(post)} />
            </Pressable>
          )}
        />
      </View>
      {isComposing && <PostSheet onClose={() => setIsComposing(false)} />}
    </Screen>
  );
}
