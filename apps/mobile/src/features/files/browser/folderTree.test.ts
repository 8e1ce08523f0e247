import { buildFile, buildFolder } from "../../../../test/fileFactories";
import {
  buildFolderTree,
  countDescendants,
  getFolderPath,
  listSubfolders,
  sortFiles,
} from "./folderTree";

const FOLDERS = {
  kit: buildFolder({ id: "kit", name: "Press kit" }),
  logos: buildFolder({ id: "logos", name: "Logos", parentId: "kit" }),
  old: buildFolder({ id: "old", name: "Old", parentId: "logos" }),
  admin: buildFolder({ id: "admin", name: "admin" }),
};

function listIds(items) {
  return items.map(({ id }) => id);
}

test.each([
  ["name", ["v2", "v10", "w"]],
  ["newest", ["w", "v2", "v10"]],
  ["oldest", ["v10", "v2", "w"]],
  ["size", ["v10", "w", "v2"]],
])("files sort by %s", (sort, expectedIds) => {
  const files = [
    buildFile({ id: "w", name: "W", sizeBytes: 2, createdAt: "2027-03-03T00:00:00.000Z" }),
    buildFile({ id: "v10", name: "v10", sizeBytes: 3, createdAt: "2027-03-01T00:00:00.000Z" }),
    buildFile({ id: "v2", name: "v2", sizeBytes: 1, createdAt: "2027-03-02T00:00:00.000Z" }),
  ];

  expect(listIds(sortFiles(files, sort))).toEqual(expectedIds);
});

test("a folder's count includes nested folders and files", () => {
  const files = ["kit", "old", "old", "admin", null].map((folderId) => buildFile({ folderId }));

  expect(countDescendants(buildFolderTree(Object.values(FOLDERS), files), "kit")).toBe(5);
});

test("move targets leave out the moved folder's subtree", () => {
  const tree = buildFolderTree(Object.values(FOLDERS), []);

  expect(listIds(listSubfolders(tree, null, "logos"))).toEqual(["admin", "kit"]);
});

test.each([
  ["old", ["kit", "logos", "old"]],
  ["deleted", []],
  [null, []],
])("the path to %s is %j", (folderId, expectedIds) => {
  expect(listIds(getFolderPath(FOLDERS, folderId))).toEqual(expectedIds);
});

test("a cycle in the cache does not prevent a path or a count", () => {
  const folders = { ...FOLDERS, kit: { ...FOLDERS.kit, parentId: "old" } };

  expect(getFolderPath(folders, "kit")).toHaveLength(3);
  expect(listSubfolders(buildFolderTree(Object.values(folders), []), "kit")).toHaveLength(2);
});
