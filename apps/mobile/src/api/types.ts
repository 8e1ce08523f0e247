import type { components } from "./generated/schema";

/** Every payload of the OpenAPI file, by component name. */
export type Schemas = components["schemas"];

export type Changes = Schemas["Changes"];
export type Checklist = Schemas["Checklist"];
export type Deletion = Schemas["Deletion"];
export type EditConflict = Schemas["EditConflict"];
export type CalendarEvent = Schemas["Event"];
export type FileItem = Schemas["FileItem"];
export type Folder = Schemas["Folder"];
export type Label = Schemas["Label"];
export type Me = Schemas["Me"];
export type Message = Schemas["Message"];
export type Person = Schemas["Person"];
export type Section = Schemas["Section"];
export type Session = Schemas["Session"];
export type Task = Schemas["Task"];
export type TrashEntry = Schemas["TrashEntry"];
export type User = Schemas["User"];
