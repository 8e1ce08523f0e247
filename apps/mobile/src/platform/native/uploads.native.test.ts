import { Directory, File, Paths, UploadType } from "expo-file-system";

import { buildLocalFile } from "../../../test/createTestServices";
import { uploads } from "./uploads";

const request = {
  id: "upload-1",
  url: "https://threadwork.test/sessions/1/files",
  token: "secret",
  mime: "application/pdf",
};

async function savePickedFile(id, name = "report.pdf") {
  const pickedFile = new File(Paths.cache, "picked");
  pickedFile.write("content");
  await uploads.saveFile(id, buildLocalFile({ uri: pickedFile.uri, name }));
  return pickedFile;
}

function mockUpload(result = { status: 201, body: "{}" }) {
  return jest.spyOn(File.prototype, "upload").mockResolvedValue(result);
}

afterEach(async () => {
  jest.restoreAllMocks();
  await Promise.all(["upload-1", "upload-2"].map(uploads.removeFile));
});

test("a saved file outlives the picker's copy", async () => {
  const pickedFile = await savePickedFile("upload-1");

  pickedFile.delete();

  expect(new File(await uploads.getFileUri("upload-1")).textSync()).toBe("content");
});

test("a saved file keeps its name", async () => {
  await savePickedFile("upload-1", "Отчёт 100%.pdf");

  expect(new File(await uploads.getFileUri("upload-1")).name).toBe("Отчёт 100%.pdf");
});

test("a file that format version 1 saved is found", async () => {
  const directory = new Directory(Paths.document, "uploads", "upload-1");
  directory.create({ intermediates: true });
  new File(directory, "report.pdf").write("content");

  expect(new File(await uploads.getFileUri("upload-1")).textSync()).toBe("content");
});

test("removeFile removes only the given id", async () => {
  await savePickedFile("upload-1");
  await savePickedFile("upload-2");

  await uploads.removeFile("upload-1");

  await expect(uploads.getFileUri("upload-1")).resolves.toBeNull();
  await expect(uploads.getFileUri("upload-2")).resolves.not.toBeNull();
});

test("sendFile posts multipart data with the bearer header and the fields", async () => {
  await savePickedFile("upload-1");
  const upload = mockUpload();

  await uploads.sendFile({ ...request, fields: { folderId: "7" } });

  expect(upload).toHaveBeenCalledWith(
    request.url,
    expect.objectContaining({
      httpMethod: "POST",
      uploadType: UploadType.MULTIPART,
      fieldName: "file",
      mimeType: "application/pdf",
      parameters: { folderId: "7" },
      headers: { Authorization: "Bearer secret" },
    }),
  );
});

test("sendFile resolves with an error response", async () => {
  await savePickedFile("upload-1");
  mockUpload({ status: 413, body: "too large", headers: {} });

  await expect(uploads.sendFile(request)).resolves.toEqual({ status: 413, body: "too large" });
});

test("sendFile reports progress as a fraction", async () => {
  await savePickedFile("upload-1");
  const onProgress = jest.fn();

  await uploads.sendFile({ ...request, onProgress });

  expect(onProgress).toHaveBeenLastCalledWith(1);
});

test("sendFile rejects when aborted", async () => {
  await savePickedFile("upload-1");
  const controller = new AbortController();
  controller.abort();

  const result = uploads.sendFile({ ...request, signal: controller.signal });

  await expect(result).rejects.toMatchObject({ name: "AbortError" });
});

test("sendFile rejects for an unknown id", async () => {
  await expect(uploads.sendFile(request)).rejects.toThrow("upload-1");
});
