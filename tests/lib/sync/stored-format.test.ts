/** Phones hold items in these forms. Never edit them: add a version and a migration. */
import AsyncStorage from "@react-native-async-storage/async-storage";

import { Outbox } from "~/lib/sync/outbox";

const VERSION_1_SUBMISSION = `{"formatVersion":1,"type":"submission","id":"a1","title":"Gate check",
"status":"queued","updatedAt":"2027-01-11T08:05:00.000Z","files":[{"id":"p1","kind":"photo"}],
"attachmentIds":["p1"],"uploadedIds":[],"failureCount":1,"retryAt":1799654702000,
"failure":{"code":"server_error","fields":{},"status":500},"revision":1,"templateId":"f1",
"templateVersion":3,"fields":[{"key":"gate","type":"photo","label":"Gate"}],"siteId":"s1",
"values":{"gate":["p1"]},"pageIndex":0,"startedAt":"2027-01-11T08:00:00.000Z","rejectReason":null,
"actions":[{"id":"c1","answerPath":"gate","description":"Fix the latch","assigneeId":"u2",
"dueOn":"2027-01-12","priority":"high"}],"answers":{"gate":["p1"]},
"submittedAt":"2027-01-11T08:05:00.000Z"}`;

const VERSION_1_REQUEST = `{"formatVersion":1,"type":"request","id":"a1","title":"Fix the latch",
"status":"queued","updatedAt":"2027-01-11T08:05:00.000Z","files":[],"attachmentIds":[],
"uploadedIds":[],"failureCount":0,"retryAt":0,"failure":null,"url":"/actions","body":{"id":"a1"},
"tags":["actions"]}`;

it.each([
  ["submission", VERSION_1_SUBMISSION],
  ["request", VERSION_1_REQUEST],
])("loads a %s that was stored in format version 1", async (_, json) => {
  await AsyncStorage.setItem("outbox:u1:a1", json);
  const outbox = new Outbox(AsyncStorage, { deleteFile: jest.fn() }, "u1");

  await outbox.loadItems();

  expect(outbox.listItems()).toEqual([JSON.parse(json)]);
});
