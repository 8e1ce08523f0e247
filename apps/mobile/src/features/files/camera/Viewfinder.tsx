import SwitchCamera from "lucide-react-native/icons/switch-camera";
import Zap from "lucide-react-native/icons/zap";
import ZapOff from "lucide-react-native/icons/zap-off";
import { useCallback, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";

import { playHaptic } from "../../../platform/haptics";
import { useServices } from "../../../platform/services";
import type { CameraHandle, CameraProps, LocalFile } from "../../../platform/types";
import { createStyles } from "../../../theme/createStyles";
import { IconButton } from "../../../ui/IconButton";
import { showToast } from "../../../ui/overlays/showToast";
import { Text } from "../../../ui/Text";
import { Touchable } from "../../../ui/Touchable";
import { ImmersiveScreen } from "../ImmersiveScreen";

const SHUTTER_SIZE = 72;

export interface CameraSettings {
  facing: CameraProps["facing"];
  hasFlash: boolean;
}

interface ViewfinderProps {
  settings: CameraSettings;
  onSettingsChange: (settings: CameraSettings) => void;
  onCapture: (photo: LocalFile) => void;
  onClose: () => void;
}

export function Viewfinder({ settings, onSettingsChange, onCapture, onClose }: ViewfinderProps) {
  const styles = useStyles();
  const { Camera } = useServices();
  const cameraRef = useRef<CameraHandle>(null);
  const [status, setStatus] = useState<"starting" | "ready" | "capturing" | "failed">("starting");
  const handleReady = useCallback(() => setStatus("ready"), []);
  const { facing, hasFlash } = settings;

  async function takePhoto() {
    if (!cameraRef.current) return;
    setStatus("capturing");
    playHaptic("impact");
    try {
      onCapture(await cameraRef.current.takePhoto());
    } catch {
      setStatus("ready");
      showToast({ tone: "danger", message: "Couldn't take the photo. Try again." });
    }
  }

  return (
    <ImmersiveScreen
      onClose={onClose}
      footer={
        <>
          <IconButton
            icon={hasFlash ? Zap : ZapOff}
            label={hasFlash ? "Turn flash off" : "Turn flash on"}
            size={24}
            color="onHeader"
            onPress={() => onSettingsChange({ facing, hasFlash: !hasFlash })}
          />
          <Touchable
            role="button"
            aria-label="Take photo"
            disabled={status !== "ready"}
            onPress={() => void takePhoto()}
            style={[styles.shutter, status !== "ready" && styles.disabled]}
          >
            <View style={styles.shutterCenter} />
          </Touchable>
          <IconButton
            icon={SwitchCamera}
            label="Switch camera"
            size={26}
            color="onHeader"
            onPress={() =>
              onSettingsChange({ facing: facing === "back" ? "front" : "back", hasFlash })
            }
          />
        </>
      }
    >
      <View style={styles.center}>
        {status === "failed" ? (
          <Text role="alert" color="onHeaderMuted" align="center" style={styles.failure}>
            {"The camera didn't start. Close other apps that use it, then open it again."}
          </Text>
        ) : (
          <View style={styles.frame}>
            <Camera
              ref={cameraRef}
              facing={facing}
              flash={hasFlash ? "on" : "off"}
              onReady={handleReady}
              onError={() => setStatus("failed")}
              style={StyleSheet.absoluteFill}
            />
          </View>
        )}
      </View>
    </ImmersiveScreen>
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  center: { flex: 1, justifyContent: "center" },
  // The sensor's aspect ratio, so that the photo matches the viewfinder.
  frame: { width: "100%", aspectRatio: 3 / 4 },
  failure: { padding: spacing.xxl },
  shutter: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    marginVertical: spacing.sm,
    padding: 3,
    borderWidth: 4,
    borderColor: colors.onHeader,
    borderRadius: radius.full,
  },
  shutterCenter: { flex: 1, borderRadius: radius.full, backgroundColor: colors.onHeader },
  disabled: { opacity: 0.4 },
}));
