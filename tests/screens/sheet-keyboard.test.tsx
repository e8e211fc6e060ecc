import { fireEvent, render, screen } from "@testing-library/react-native";
import { Platform, ScrollView, TextInput } from "react-native";

import { SheetBody } from "~/components/ui/sheet-body";

/** Shrinks a sheet to 300 points around a focused input at `y`, and returns the scroll offsets. */
function openKeyboard(y) {
  const input = { measureLayout: (_content, onMeasure) => onMeasure(0, y, 320, 54) };
  jest.spyOn(TextInput.State, "currentlyFocusedInput").mockReturnValue(input);
  render(<SheetBody submitCount={0} />);
  const scrollView = screen.UNSAFE_getByType(ScrollView);
  const scrollTo = scrollView.instance.scrollTo.mockClear();

  fireEvent(scrollView, "layout", { nativeEvent: { layout: { height: 300 } } });

  return scrollTo.mock.calls.map(([offset]) => offset.y);
}

it("scrolls to an input that the keyboard hides, which Android does by itself", () => {
  expect(openKeyboard(500)).toEqual(Platform.OS === "ios" ? [286] : []);
});

it("does not scroll while the input stays in view", () => {
  expect(openKeyboard(100)).toEqual([]);
});
