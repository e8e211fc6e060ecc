import { useTranslation } from "react-i18next";

import { useUnreadNewsQuery } from "~/services/news";

export function useNewsCaption(): string | undefined {
  const { t } = useTranslation();
  const { data: posts, hasMore } = useUnreadNewsQuery();
  if (!posts) return undefined;
  if (posts.length === 0) return t("news.upToDate");
  return t(hasMore ? "news.unreadOverflow" : "news.unreadCount", { count: posts.length });
}
