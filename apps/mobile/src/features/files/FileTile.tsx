import type { ImageSource } from "expo-image";
import type { LucideIcon } from "lucide-react-native";
import File from "lucide-react-native/icons/file";
import FileArchive from "lucide-react-native/icons/file-archive";
import FileImage from "lucide-react-native/icons/file-image";
import FileMusic from "lucide-react-native/icons/file-music";
import FilePlay from "lucide-react-native/icons/file-play";
import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import FileText from "lucide-react-native/icons/file-text";
import Presentation from "lucide-react-native/icons/presentation";
import { View } from "react-native";

import type { Tone } from "../../theme/themes";
import { IconTile } from "../../ui/IconTile";
import { RetryingImage } from "../../ui/RetryingImage";

/** The first matching MIME type wins. */
const FILE_TYPES: { mime: RegExp; icon: LucideIcon; tone: Tone }[] = [
  { mime: /^image\//, icon: FileImage, tone: "accent" },
  { mime: /^video\//, icon: FilePlay, tone: "event" },
  { mime: /^audio\//, icon: FileMusic, tone: "event" },
  { mime: /pdf/, icon: FileText, tone: "danger" },
  { mime: /spreadsheet|excel|numbers|csv/, icon: FileSpreadsheet, tone: "success" },
  { mime: /presentation|powerpoint|keynote/, icon: Presentation, tone: "warning" },
  { mime: /zip|compressed|[-.][tr]ar$/, icon: FileArchive, tone: "warning" },
  { mime: /^text\/|word|pages|rtf|opendocument/, icon: FileText, tone: "accent" },
];

interface FileTileProps {
  file: { mime: string };
  /** Covers the icon once it has loaded. */
  source?: ImageSource | null;
  size?: number;
}

export function FileTile({ file, source, size = 40 }: FileTileProps) {
  const type = FILE_TYPES.find(({ mime }) => mime.test(file.mime));
  return (
    <View aria-hidden>
      <IconTile icon={type?.icon ?? File} tone={type?.tone} size={size} />
      {source && <RetryingImage source={source} style={{ borderRadius: size / 4 }} />}
    </View>
  );
}
