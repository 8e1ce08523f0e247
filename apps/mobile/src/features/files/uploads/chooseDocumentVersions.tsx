import { StyleSheet, View } from "react-native";

import { LIMITS } from "../../../api/generated/limits";
import { formatFileSize } from "../../../lib/fileSize";
import { preventLineBreaks } from "../../../lib/text";
import { MAX_IMAGE_EDGE } from "../../../platform/imageRules";
import type { ImageSize, LocalFile } from "../../../platform/types";
import { spacing } from "../../../theme/tokens";
import { Button } from "../../../ui/Button";
import { presentOverlay } from "../../../ui/overlays/overlayStore";
import { SheetBody } from "../../../ui/overlays/SheetBody";
import { Text } from "../../../ui/Text";
import type { PreparedDocument } from "./prepareFile";

type LargePicture = Required<PreparedDocument>;
type Version = keyof PreparedDocument;

function isLargePicture(document: PreparedDocument): document is LargePicture {
  const { compressed } = document;
  return compressed !== undefined && !isSameSize(compressed, compressed.originalSize);
}

function isSameSize(first: ImageSize, second: ImageSize): boolean {
  return first.width === second.width && first.height === second.height;
}

/** Its spaces are non-breaking. */
function formatImageSize({ width, height }: ImageSize): string {
  return `${width}\u00a0×\u00a0${height}`;
}

function describeCompression(pictures: LargePicture[]): string {
  const [picture] = pictures;
  if (!picture || pictures.length > 1) {
    return `${pictures.length} pictures will be compressed to at most ${MAX_IMAGE_EDGE} pixels a side.`;
  }
  const { original, compressed } = picture;
  return `“${original.name}” will be compressed from ${formatImageSize(compressed.originalSize)} to ${formatImageSize(compressed)} pixels.`;
}

function formatTotalSize(pictures: LargePicture[], version: Version): string {
  const sizeBytes = pictures.reduce((total, picture) => total + picture[version].sizeBytes, 0);
  return preventLineBreaks(formatFileSize(sizeBytes));
}

function pickVersion(pictures: LargePicture[]): Promise<Version | undefined> {
  const isSingle = pictures.length === 1;
  const title = isSingle ? "Send a large picture" : "Send large pictures";
  const isOverLimit = pictures.some(({ original }) => original.sizeBytes > LIMITS.fileBytes);

  return presentOverlay<Version>({ label: title }, (close) => (
    <SheetBody title={title} isPadded>
      <Text color="secondary">{describeCompression(pictures)}</Text>
      <View style={styles.buttons}>
        <Button
          label={`Send compressed · ${formatTotalSize(pictures, "compressed")}`}
          onPress={() => close("compressed")}
        />
        <Button
          label={`Send ${isSingle ? "original" : "originals"} · ${formatTotalSize(pictures, "original")}`}
          variant="secondary"
          isDisabled={isOverLimit}
          onPress={() => close("original")}
        />
      </View>
      <Text variant="secondary" color="muted">
        {isOverLimit
          ? `An original over ${formatFileSize(LIMITS.fileBytes)} can't be sent.`
          : "An original keeps every detail, and any location saved in it."}
      </Text>
    </SheetBody>
  ));
}

/**
 * Resolves to the files to upload. If compression reduced the size of any picture, the user
 * chooses the version of those pictures; dismissing that sheet resolves to an empty array.
 */
export async function chooseDocumentVersions(documents: PreparedDocument[]): Promise<LocalFile[]> {
  const pictures = documents.filter(isLargePicture);
  const version = pictures.length > 0 ? await pickVersion(pictures) : "compressed";
  if (!version) return [];
  return documents.map((document) =>
    isLargePicture(document) ? document[version] : (document.compressed ?? document.original),
  );
}

const styles = StyleSheet.create({ buttons: { gap: spacing.sm } });
