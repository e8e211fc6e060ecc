import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "~/components/ui/button";
import { FieldFrame } from "~/components/ui/field-frame";
import { useMediaSource } from "~/services/media";

import { CaptureButton } from "./capture-button";
import { MediaImage } from "./media-image";
import type { MediaInputProps } from "./media-props";
import { RemoveButton } from "./remove-button";
import { SignatureSheet } from "./signature-sheet";
import { useFileReplacement } from "./use-file-replacement";

export function SignatureInput(props: MediaInputProps): ReactElement {
  const { t } = useTranslation();
  const { id, label, error, onChange } = props;
  const storeSignature = useFileReplacement("signature", props);
  const [isSigning, setIsSigning] = useState(false);
  return (
    <FieldFrame {...props}>
      {id ? (
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <SignatureImage id={id} />
          <View className="flex-row items-center">
            <Button
              variant="link"
              size="compact"
              label={t("media.signAgain")}
              onPress={() => setIsSigning(true)}
            />
            <RemoveButton
              label={t("media.removeLabel", { label })}
              question={t("media.removeTitle")}
              onRemove={() => onChange(null)}
            />
          </View>
        </View>
      ) : (
        <CaptureButton
          icon="draw-pen"
          title={t("media.sign")}
          label={t("media.signLabel", { label })}
          hasError={Boolean(error)}
          onPress={() => setIsSigning(true)}
        />
      )}
      {isSigning && (
        <SignatureSheet
          title={label}
          onCapture={storeSignature}
          onClose={() => setIsSigning(false)}
        />
      )}
    </FieldFrame>
  );
}

export function SignatureImage({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const source = useMediaSource({ id, kind: "signature" });
  return (
    <View className="h-[90px] w-[162px] overflow-hidden rounded-xl border border-border bg-white">
      <MediaImage source={source} label={t("media.signature")} contentFit="contain" />
    </View>
  );
}
