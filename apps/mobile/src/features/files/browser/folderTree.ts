import type { FileItem, Folder } from "../../../api/types";
import { compareAlphabetically } from "../../../lib/text";

export const ROOT_NAME = "All files";

export type FileSort = "newest" | "oldest" | "name" | "size";

/** Folders and files by the id of their parent. The key of the top level is null. */
export interface FolderTree {
  folders: ReadonlyMap<string | null, Folder[]>;
  files: ReadonlyMap<string | null, FileItem[]>;
}

function compareStrings(a: string, b: string): number {
  return Number(a > b) - Number(a < b);
}

function compareNames(a: Folder | FileItem, b: Folder | FileItem): number {
  return compareAlphabetically(a.name, b.name) || compareStrings(a.id, b.id);
}

function compareCreationTimes(a: FileItem, b: FileItem): number {
  return compareStrings(b.createdAt, a.createdAt) || compareStrings(b.id, a.id);
}

const COMPARATORS: Record<FileSort, (a: FileItem, b: FileItem) => number> = {
  newest: compareCreationTimes,
  oldest: (a, b) => compareCreationTimes(b, a),
  name: compareNames,
  size: (a, b) => b.sizeBytes - a.sizeBytes || compareNames(a, b),
};

export function sortFiles(files: readonly FileItem[], sort: FileSort): FileItem[] {
  return [...files].sort(COMPARATORS[sort]);
}

function groupByParent<Item>(items: Item[], getParentId: (item: Item) => string | null) {
  const groups = new Map<string | null, Item[]>();
  for (const item of items) {
    const group = groups.get(getParentId(item)) ?? [];
    group.push(item);
    groups.set(getParentId(item), group);
  }
  return groups;
}

/** Each level's folders are sorted by name. */
export function buildFolderTree(folders: Folder[], files: FileItem[]): FolderTree {
  return {
    folders: groupByParent([...folders].sort(compareNames), ({ parentId }) => parentId),
    files: groupByParent(files, ({ folderId }) => folderId),
  };
}

export function countChildren(tree: FolderTree, folderId: string | null): number {
  return (tree.folders.get(folderId)?.length ?? 0) + (tree.files.get(folderId)?.length ?? 0);
}

/** The folders below `parentId`, depth first, leaving out the subtree of `excludedId`. */
export function listSubfolders(
  tree: FolderTree,
  parentId: string | null,
  excludedId: string | null = parentId,
): Folder[] {
  return (tree.folders.get(parentId) ?? [])
    .filter(({ id }) => id !== excludedId)
    .flatMap((folder) => [folder, ...listSubfolders(tree, folder.id, excludedId)]);
}

export function countDescendants(tree: FolderTree, folderId: string): number {
  return listSubfolders(tree, folderId).reduce(
    (count, { id }) => count + countChildren(tree, id),
    countChildren(tree, folderId),
  );
}

/** The folders from the top level down to `folderId`. Empty if that folder is unknown. */
export function getFolderPath(
  foldersById: Readonly<Record<string, Folder>>,
  folderId: string | null,
): Folder[] {
  const path: Folder[] = [];
  let folder = folderId === null ? undefined : foldersById[folderId];
  // Two moves whose events arrive out of order form a cycle until the next sync.
  while (folder && !path.includes(folder)) {
    path.unshift(folder);
    folder = folder.parentId === null ? undefined : foldersById[folder.parentId];
  }
  return path;
}

export function formatFolderPath(path: Folder[]): string {
  return [ROOT_NAME, ...path.map(({ name }) => name)].join(" › ");
}
