import "react-native-gesture-handler/jestSetup";

import { act, render, screen, within } from "@testing-library/react-native";
import { Modal, Platform, Text } from "react-native";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";

import { AppModal } from "~/components/ui/app-modal";
import { showToast, ToastHost } from "~/components/ui/toast";

function Root({ children }) {
  return (
    <SafeAreaInsetsContext value={{ top: 0, bottom: 0, left: 0, right: 0 }}>
      <ToastHost />
      {children}
    </SafeAreaInsetsContext>
  );
}

function buildModal(label, content = null) {
  return (
    <AppModal key={label} label={label} onClose={jest.fn()}>
      <Text>{label}</Text>
      {content}
    </AppModal>
  );
}

beforeEach(() => jest.useFakeTimers());

it("nests no native modal on iOS", () => {
  render(buildModal("Outer", buildModal("Inner")), { wrapper: Root });

  expect(screen.getByText("Inner")).toBeOnTheScreen();
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(Platform.OS === "ios" ? 1 : 2);
});

it("uncovers the outer modal when the inner one closes", () => {
  render(buildModal("Outer", buildModal("Inner")), { wrapper: Root });

  screen.rerender(buildModal("Outer"));

  expect(screen.queryByText("Inner")).toBeNull();
  expect(screen.getByText("Outer")).toBeOnTheScreen();
});

it("presents a modal that replaces another only after iOS has dismissed that one", async () => {
  render(buildModal("First"), { wrapper: Root });

  screen.rerender(buildModal("Second"));

  expect(screen.queryAllByText("Second")).toHaveLength(Platform.OS === "ios" ? 0 : 1);
  expect(await screen.findByText("Second")).toBeOnTheScreen();
});

it("shows a toast inside the open modal", () => {
  render(buildModal("Sheet"), { wrapper: Root });

  act(() => showToast("Saved"));

  expect(within(screen.UNSAFE_getByType(Modal)).getByText("Saved")).toBeOnTheScreen();
});

it("keeps a toast after its modal has closed", () => {
  render(buildModal("Sheet"), { wrapper: Root });
  act(() => showToast("Saved"));

  screen.rerender(null);

  expect(screen.getByText("Saved")).toBeOnTheScreen();
});
