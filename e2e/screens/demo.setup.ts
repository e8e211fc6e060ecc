import { test as setup } from "@playwright/test";

import { loadDemo } from "~/dev/demo";

import { API_URL } from "../support/stack";

setup("load the demo organisation", () => loadDemo(API_URL));
