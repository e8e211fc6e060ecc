import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { PixelRatio, Platform } from "react-native";
import Svg from "react-native-svg";

import { DrawingCanvas } from "~/components/media/drawing-canvas";
import { rasteriseSvg } from "~/components/media/rasterise-svg";

const SIZE = { width: 900, height: 600 };

/** Returns the SVG of a canvas that is shown at 360 by 240 points, on a 3x screen. */
function renderCanvas(addStroke = jest.fn()) {
  jest.spyOn(PixelRatio, "get").mockReturnValue(3);
  render(<DrawingCanvas label="Area" drawing={{ strokes: [], addStroke }} size={SIZE} />);
  fireEvent(screen.getByLabelText("Area"), "layout", {
    nativeEvent: { layout: { width: 360, height: 500 } },
  });
  return screen.UNSAFE_getByType(Svg);
}

/** Follows react-native-svg: iOS draws at the view's size and Android at the requested size. */
function createNativeSvg({ width, height }) {
  return {
    toDataURL(callback, bitmap) {
      const drawn = Platform.OS === "ios" ? { width, height } : bitmap;
      callback(`covers ${drawn.width / bitmap.width} by ${drawn.height / bitmap.height}`);
    },
  };
}

it("exports a drawing that fills the image exactly", async () => {
  const svg = createNativeSvg(renderCanvas().props);

  expect(await rasteriseSvg(svg, SIZE)).toBe("data:image/png;base64,covers 1 by 1");
});

it("shows the drawing at the size of the touch area", () => {
  const svg = renderCanvas();

  const scale = svg.parent.props.style.transform?.[0].scale ?? 1;

  expect(svg.props.width * scale).toBeCloseTo(360);
  expect(screen.getByLabelText("Area")).toHaveStyle({ width: 360, height: 240 });
});

it("continues a stroke that leaves the area, where Android's locations change their origin", () => {
  const addStroke = jest.fn();
  renderCanvas(addStroke);
  const { onResponderGrant, onResponderMove, onResponderRelease } =
    screen.getByLabelText("Area").props;

  act(() => {
    onResponderGrant({ nativeEvent: { pageX: 216, pageY: 600, locationX: 200, locationY: 200 } });
    onResponderMove({ nativeEvent: { pageX: 216, pageY: 660, locationX: 4, locationY: 8 } });
    onResponderRelease();
  });

  expect(addStroke).toHaveBeenCalledWith("M500 500L500 500L500 650");
});
