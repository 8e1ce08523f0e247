import { buildItem, USER_ID } from "./factories";

const CREATED_AT = "2027-03-01T09:00:00.000Z";

export function buildFolder(fields = {}) {
  return buildItem({ parentId: null, name: "Press kit", createdAt: CREATED_AT, ...fields });
}

export function buildFile(fields = {}) {
  return buildItem({
    folderId: null,
    name: "Report.pdf",
    mime: "application/pdf",
    sizeBytes: 2048,
    isImage: false,
    width: null,
    height: null,
    hasThumbnail: false,
    uploaderId: USER_ID,
    messageId: null,
    createdAt: CREATED_AT,
    ...fields,
  });
}

export function buildPhoto(fields = {}) {
  const image = { isImage: true, width: 2048, height: 1536, hasThumbnail: true };
  return buildFile({ name: "Photo.jpg", mime: "image/jpeg", ...image, ...fields });
}
