import type { NativeStackScreenProps } from "@react-navigation/native-stack";

export type SignInParams = {
  Welcome: undefined;
  Email: { serverUrl: string };
  Code: { serverUrl: string; email: string; notice?: string };
};

export type SignInScreenProps<Name extends keyof SignInParams> = NativeStackScreenProps<
  SignInParams,
  Name
>;
