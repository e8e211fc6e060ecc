import { useQuery } from "@tanstack/react-query";
import { useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Image, type Svg } from "react-native-svg";

import { Button } from "~/components/ui/button";
import { ConfirmSheet } from "~/components/ui/confirm-sheet";
import { Notice } from "~/components/ui/notice";
import { loadInlinePhoto, preparePhoto } from "~/lib/device/photos";
import { FIXED_COLORS } from "~/lib/theme/colors";

import { DrawingCanvas, useDrawing } from "./drawing-canvas";
import { DrawingTools } from "./drawing-tools";
import { MediaModal } from "./media-modal";
import { rasteriseSvgWithImage } from "./rasterise-svg";
import { useCaptureTask } from "./use-capture-task";

const STROKE_WIDTH_FRACTION = 0.012;

interface PhotoMarkupProps {
  uri: string;
  /** Receives the URI of a temporary JPEG that includes the strokes. */
  onCapture: (uri: string) => Promise<void>;
  onClose: () => void;
}

export function PhotoMarkup({ uri, onCapture, onClose }: PhotoMarkupProps): ReactElement {
  const { t } = useTranslation();
  const svg = useRef<Svg>(null);
  const strokesOnlySvg = useRef<Svg>(null);
  const drawing = useDrawing();
  const { isRunning, hasFailed, runTask } = useCaptureTask();
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);
  const hasStrokes = drawing.strokes.length > 0;
  const { data: photo, isError } = useQuery({
    queryKey: ["inlinePhoto", uri],
    queryFn: () => loadInlinePhoto(uri),
    gcTime: 0,
    staleTime: Infinity,
    meta: { isTransient: true },
  });

  async function saveMarkup(): Promise<void> {
    if (!photo) return;
    const dataUri = await rasteriseSvgWithImage(svg.current, strokesOnlySvg.current, photo);
    await onCapture(await preparePhoto(dataUri));
    onClose();
  }

  const footer = (
    <>
      {isError && <Notice message={t("media.openFailed")} />}
      {hasFailed && <Notice message={t("media.markUpFailed")} />}
      <DrawingTools drawing={drawing} />
      <Button
        label={t("common.save")}
        disabled={!hasStrokes}
        isLoading={isRunning}
        onPress={() => runTask(saveMarkup)}
      />
    </>
  );
  return (
    <MediaModal
      title={t("media.markUpHint")}
      footer={footer}
      onClose={hasStrokes ? () => setIsConfirmingClose(true) : onClose}
    >
      {photo && (
        <DrawingCanvas
          label={t("media.drawingArea")}
          drawing={drawing}
          size={photo}
          color={FIXED_COLORS.orange}
          strokeWidth={Math.max(photo.width, photo.height) * STROKE_WIDTH_FRACTION}
          svgRef={svg}
          strokesOnlyRef={strokesOnlySvg}
        >
          <Image href={photo.dataUri} width={photo.width} height={photo.height} />
        </DrawingCanvas>
      )}
      {isConfirmingClose && (
        <ConfirmSheet
          isDestructive
          title={t("common.discardChanges")}
          confirmLabel={t("common.discard")}
          onConfirm={onClose}
          onClose={() => setIsConfirmingClose(false)}
        />
      )}
    </MediaModal>
  );
}
