import { useNavigation } from "@react-navigation/native";
import { Image } from "expo-image";
import { useState } from "react";
import { StyleSheet } from "react-native";

import type { LocalFile } from "../../../platform/types";
import { spacing } from "../../../theme/tokens";
import { Button } from "../../../ui/Button";
import { useAndroidBack } from "../../../ui/useAndroidBack";
import { ImmersiveScreen } from "../ImmersiveScreen";
import { Viewfinder, type CameraSettings } from "./Viewfinder";

interface PhotoCaptureProps {
  initialFacing: CameraSettings["facing"];
  confirmLabel: string;
  /** The screen closes if this resolves to true. Otherwise the photo stays in review. */
  onConfirm: (photo: LocalFile) => Promise<boolean>;
}

/** Takes a photo and shows it for review. The caller has obtained the camera permission. */
export function PhotoCapture({ initialFacing, confirmLabel, onConfirm }: PhotoCaptureProps) {
  const navigation = useNavigation();
  const [settings, setSettings] = useState({ facing: initialFacing, hasFlash: false });
  const [photo, setPhoto] = useState<LocalFile | null>(null);
  const [isSaving, setIsSaving] = useState(false);
  useAndroidBack(() => setPhoto(null), photo !== null && !isSaving);

  function closeScreen() {
    if (navigation.isFocused()) navigation.goBack();
  }

  async function confirmPhoto(confirmedPhoto: LocalFile) {
    setIsSaving(true);
    if (await onConfirm(confirmedPhoto)) closeScreen();
    else setIsSaving(false);
  }

  if (!photo) {
    return (
      <Viewfinder
        settings={settings}
        onSettingsChange={setSettings}
        onCapture={setPhoto}
        onClose={closeScreen}
      />
    );
  }
  return (
    <ImmersiveScreen
      onClose={closeScreen}
      footer={
        <>
          <Button
            label="Retake"
            variant="secondary"
            isDisabled={isSaving}
            onPress={() => setPhoto(null)}
            style={styles.button}
          />
          <Button
            label={confirmLabel}
            isLoading={isSaving}
            onPress={() => void confirmPhoto(photo)}
            style={styles.button}
          />
        </>
      }
    >
      <Image
        source={photo.uri}
        contentFit="contain"
        cachePolicy="none"
        accessibilityLabel="Your photo"
        accessibilityIgnoresInvertColors
        style={StyleSheet.absoluteFill}
      />
    </ImmersiveScreen>
  );
}

const styles = StyleSheet.create({ button: { flex: 1, marginVertical: spacing.sm } });
