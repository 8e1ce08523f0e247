import { createContext, useContext, type ComponentType } from "react";

import type { Me } from "../api/types";
import type {
  CameraProps,
  Connectivity,
  DateTimePicker,
  DeviceCalendar,
  Downloads,
  Links,
  Media,
  PagerProps,
  PushGateway,
  Runtime,
  SpanInputProps,
  Uploads,
} from "./types";

export interface SignInExtrasProps {
  serverUrl: string;
  onSignedIn: (credentials: { token: string; user: Me }) => void;
}

/** The device modules and build settings that an entry point supplies to the app. */
export interface Services {
  /** When undefined, the user enters a server address at sign-in. */
  defaultServerUrl: string | undefined;
  /** Identifies this phone in the user's list of signed-in phones. */
  deviceName: string | undefined;
  /** Rendered below the sign-in form. */
  SignInExtras?: ComponentType<SignInExtrasProps>;
  Pager: ComponentType<PagerProps>;
  Camera: ComponentType<CameraProps>;
  SpanInput: ComponentType<SpanInputProps>;
  dateTimePicker: DateTimePicker;
  media: Media;
  uploads: Uploads;
  downloads: Downloads;
  push: PushGateway;
  links: Links;
  calendar: DeviceCalendar;
  connectivity: Connectivity;
  runtime: Runtime;
  hideSplashScreen: () => void;
}

const ServicesContext = createContext<Services | null>(null);

export const ServicesProvider = ServicesContext.Provider;

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error("useServices requires a ServicesProvider ancestor");
  return services;
}
