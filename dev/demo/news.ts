import { createNewsPost, markNewsRead } from "~/lib/api/generated";

import type { DemoOrganisation } from "./organisation";
import { getWorkTime } from "./timeline";

export function planNews(demo: DemoOrganisation): void {
  const { admin, supervisor, employee, secondEmployee, siteIds, timeline } = demo;
  const posts = [
    {
      author: admin,
      workday: 16,
      title: "200 days without a lost-time injury",
      body: "Thank you, all of you. Near-miss reports are up by a third this quarter, and that is exactly why nobody has been hurt.\n\nBreakfast is on us at both sites on Friday.",
      readers: [supervisor, employee, secondEmployee],
    },
    {
      author: supervisor,
      siteId: siteIds.harbour,
      workday: 8,
      title: "New one-way route on the quayside",
      body: "Lorries now come in by the north gate and leave by the weighbridge. Please read and acknowledge the traffic plan in Documents before your next shift.",
      readers: [admin],
    },
    {
      author: admin,
      workday: 5,
      title: "First aid refresher: places open",
      body: "There are eight places on next month's one-day refresher. If your certificate runs out this year, tell your supervisor and we will book you on.",
      readers: [employee, secondEmployee],
    },
    {
      author: admin,
      workday: 2,
      title: "Tool tethers are now required at height",
      body: "After last week's dropped spanner, every hand tool used above 1.8 m needs a tether. Collect yours from the site office.\n\nVersion 2 of Working at height has the details.",
      readers: [secondEmployee],
    },
    {
      author: supervisor,
      siteId: siteIds.riverside,
      workday: 0,
      title: "Crane lift on Thursday: gate 2 closed",
      body: "The level 9 plant goes up between 07:00 and 11:00. Gate 2 and the east walkway are closed for the whole lift, so use gate 1 and stay behind the red barriers.",
      readers: [admin],
    },
  ];
  for (const { author, readers, workday, ...post } of posts) {
    timeline.addEvent(getWorkTime(workday, 10), async () => {
      const scope = post.siteId ? "site" : "company";
      const { data } = await createNewsPost({ client: author.client, body: { ...post, scope } });
      const body = { postIds: [data.id] };
      await Promise.all(readers.map(({ client }) => markNewsRead({ client, body })));
    });
  }
}
