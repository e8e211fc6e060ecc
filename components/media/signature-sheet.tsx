import { useRef, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { Rect, type Svg } from "react-native-svg";

import { Button } from "~/components/ui/button";
import { Notice } from "~/components/ui/notice";
import { Sheet } from "~/components/ui/sheet";
import { prepareSignature } from "~/lib/device/photos";
import { FIXED_COLORS } from "~/lib/theme/colors";

import { DrawingCanvas, useDrawing } from "./drawing-canvas";
import { DrawingTools } from "./drawing-tools";
import { rasteriseSvg } from "./rasterise-svg";
import { useCaptureTask } from "./use-capture-task";

const SIGNATURE_SIZE = { width: 900, height: 500 };
const STROKE_WIDTH = 7;
// Leaves room for the sheet's buttons on a phone that is held sideways.
const MAX_WINDOW_HEIGHT_FRACTION = 0.4;

interface SignatureSheetProps {
  title: string;
  /** Receives the URI of a temporary PNG. */
  onCapture: (uri: string) => Promise<void>;
  onClose: () => void;
}

/** A sheet, so that a stroke can never scroll the form or start the back gesture. */
export function SignatureSheet({ title, onCapture, onClose }: SignatureSheetProps): ReactElement {
  const { t } = useTranslation();
  const maxHeight = useWindowDimensions().height * MAX_WINDOW_HEIGHT_FRACTION;
  const svg = useRef<Svg>(null);
  const drawing = useDrawing();
  const { isRunning, hasFailed, runTask } = useCaptureTask();

  async function saveSignature(): Promise<void> {
    await onCapture(await prepareSignature(await rasteriseSvg(svg.current, SIGNATURE_SIZE)));
    onClose();
  }

  const footer = (
    <Button
      label={t("media.saveSignature")}
      disabled={drawing.strokes.length === 0}
      isLoading={isRunning}
      onPress={() => runTask(saveSignature)}
      className="flex-1"
    />
  );
  return (
    <Sheet
      title={title}
      description={t("media.signHint")}
      isScrollable={false}
      footer={footer}
      onClose={onClose}
    >
      <View
        className="w-full shrink overflow-hidden rounded-xl border border-input bg-white"
        style={{ aspectRatio: SIGNATURE_SIZE.width / SIGNATURE_SIZE.height, maxHeight }}
      >
        <DrawingCanvas
          label={t("media.signatureArea")}
          drawing={drawing}
          size={SIGNATURE_SIZE}
          color={FIXED_COLORS.navy}
          strokeWidth={STROKE_WIDTH}
          svgRef={svg}
        >
          <Rect {...SIGNATURE_SIZE} fill={FIXED_COLORS.white} />
        </DrawingCanvas>
        <View pointerEvents="none" className="absolute inset-x-5 bottom-10 h-px bg-input" />
      </View>
      <DrawingTools drawing={drawing} />
      {hasFailed && <Notice message={t("media.signatureFailed")} />}
    </Sheet>
  );
}
