import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Avatar } from "~/components/ui/avatar";
import { RowGroup } from "~/components/ui/card";
import { ListRow } from "~/components/ui/list-row";
import { Section } from "~/components/ui/section";
import { joinDetails } from "~/lib/format/text";
import { useNewsFeedQuery, useReadReceiptSync, useUnreadNewsQuery } from "~/services/news";

import { describePostScope, formatPostAge } from "./post-details";

const MAX_ROW_COUNT = 3;

export function UnreadNewsSection(): ReactElement | null {
  const { t } = useTranslation();
  const posts = useUnreadNewsQuery().data ?? [];
  // Home stays mounted, so it keeps the feed available offline and sends read receipts.
  useNewsFeedQuery();
  useReadReceiptSync();
  if (posts.length === 0) return null;
  return (
    <Section
      title={t("news.unreadNews")}
      action={{ label: t("news.seeAll"), onPress: () => router.push("/news") }}
    >
      <RowGroup>
        {posts.slice(0, MAX_ROW_COUNT).map((post) => (
          <ListRow
            key={post.id}
            title={post.title}
            subtitle={joinDetails(describePostScope(post), formatPostAge(post))}
            leading={<Avatar name={post.authorName} />}
            onPress={() => router.push(`/news/${post.id}`)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
