import {
  useRef,
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  type Ref,
} from "react";
import { View, type GestureResponderEvent } from "react-native";
import Svg, { Path } from "react-native-svg";

import { getSvgLayout, type Size } from "./rasterise-svg";

export interface Drawing {
  /** SVG path data, one string per stroke. */
  strokes: string[];
  canRedo: boolean;
  addStroke: (stroke: string) => void;
  undoStroke: () => void;
  redoStroke: () => void;
  clearStrokes: () => void;
}

export function useDrawing(): Drawing {
  // Strokes from index `count` on were undone, and are kept for redo.
  const [{ history, count }, setState] = useState({ history: [] as string[], count: 0 });
  return {
    strokes: history.slice(0, count),
    canRedo: count < history.length,
    addStroke: (stroke) =>
      setState((state) => ({
        history: [...state.history.slice(0, state.count), stroke],
        count: state.count + 1,
      })),
    undoStroke: () => setState({ history, count: Math.max(count - 1, 0) }),
    redoStroke: () => setState({ history, count: Math.min(count + 1, history.length) }),
    clearStrokes: () => setState({ history: [], count: 0 }),
  };
}

interface DrawingCanvasProps {
  label: string;
  drawing: Drawing;
  /** The coordinate space of the strokes and of `children`, which are drawn below them. */
  size: Size;
  color: string;
  strokeWidth: number;
  svgRef: Ref<Svg>;
  /** Receives a copy of the drawing without `children`, which lies hidden below them. */
  strokesOnlyRef?: Ref<Svg>;
}

/** The largest area of `size`'s aspect ratio that fits its parent, drawn on with one finger. */
export function DrawingCanvas({
  label,
  drawing,
  size,
  color,
  strokeWidth,
  svgRef,
  strokesOnlyRef,
  children,
}: PropsWithChildren<DrawingCanvasProps>): ReactElement {
  const [bounds, setBounds] = useState(size);
  const [visibleStroke, setVisibleStroke] = useState("");
  // Touch events can arrive faster than renders.
  const activeStroke = useRef("");
  const pageOrigin = useRef({ x: 0, y: 0 });
  const scale = Math.min(bounds.width / size.width, bounds.height / size.height);
  const shownSize = { width: size.width * scale, height: size.height * scale };
  const layout = getSvgLayout(size, shownSize);

  /** Only a touch's first location is used: Android measures each from the view then below it. */
  function startStroke(event: GestureResponderEvent): void {
    const { pageX, pageY, locationX, locationY } = event.nativeEvent;
    pageOrigin.current = { x: pageX - locationX, y: pageY - locationY };
    extendStroke(event);
  }

  function extendStroke({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
    const { x, y } = pageOrigin.current;
    const point = `${Math.round((pageX - x) / scale)} ${Math.round((pageY - y) / scale)}`;
    // The first, zero-length segment makes a tap a dot.
    activeStroke.current = `${activeStroke.current || `M${point}`}L${point}`;
    setVisibleStroke(activeStroke.current);
  }

  function finishStroke(): void {
    if (activeStroke.current) drawing.addStroke(activeStroke.current);
    activeStroke.current = "";
    setVisibleStroke("");
  }

  function renderSvg(ref: Ref<Svg>, background?: ReactNode): ReactElement {
    return (
      // Never the touch target, so that locations are relative to the parent.
      <View pointerEvents="none" className="absolute" style={layout}>
        <Svg
          ref={ref}
          width={layout.width}
          height={layout.height}
          viewBox={`0 0 ${size.width} ${size.height}`}
        >
          {background}
          {[...drawing.strokes, visibleStroke].filter(Boolean).map((stroke, index) => (
            <Path
              key={index}
              d={stroke}
              fill="none"
              stroke={color}
              strokeWidth={strokeWidth}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          ))}
        </Svg>
      </View>
    );
  }

  return (
    <View
      className="absolute inset-0 items-center justify-center overflow-hidden"
      onLayout={({ nativeEvent }) => setBounds(nativeEvent.layout)}
    >
      <View
        accessible
        role="img"
        aria-label={label}
        className="web:cursor-crosshair web:touch-none web:select-none"
        style={shownSize}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={startStroke}
        onResponderMove={extendStroke}
        onResponderRelease={finishStroke}
        onResponderTerminate={finishStroke}
      >
        {strokesOnlyRef && renderSvg(strokesOnlyRef)}
        {renderSvg(svgRef, children)}
      </View>
    </View>
  );
}
