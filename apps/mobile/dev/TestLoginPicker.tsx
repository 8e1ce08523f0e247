import axios from "axios";
import FlaskConical from "lucide-react-native/icons/flask-conical";
import { useState } from "react";

import { getErrorMessage, toApiError } from "../src/api/errors";
import { REQUEST_TIMEOUT_MS } from "../src/api/http";
import type { Me, Schemas } from "../src/api/types";
import type { SignInExtrasProps } from "../src/platform/services";
import { Avatar } from "../src/ui/Avatar";
import { Button } from "../src/ui/Button";
import { pickOption } from "../src/ui/overlays/pickOption";
import { showToast } from "../src/ui/overlays/showToast";

function pickEmail(users: Me[]): Promise<string | undefined> {
  return pickOption({
    title: "Test logins (fictional people)",
    emptyMessage: "This server has no users yet.",
    options: users.map(({ id, displayName, email }) => ({
      value: email,
      label: displayName,
      description: email,
      leading: <Avatar id={id} name={displayName} />,
    })),
  });
}

/** Signs in as one of the dev server's users, without a mailed code. */
export function TestLoginPicker({ serverUrl, onSignedIn }: SignInExtrasProps) {
  const [isLoading, setIsLoading] = useState(false);

  async function signInAsTestUser() {
    // The /dev routes are not in the OpenAPI file, so the typed client cannot call them.
    const http = axios.create({ baseURL: serverUrl, timeout: REQUEST_TIMEOUT_MS });
    setIsLoading(true);
    try {
      const { data: users } = await http.get<Me[]>("/dev/users");
      const email = await pickEmail(users);
      if (!email) return;
      const { data: result } = await http.post<Schemas["SignInResult"]>("/dev/signin", { email });
      onSignedIn(result);
    } catch (error) {
      showToast({ tone: "danger", message: getErrorMessage(toApiError(error)) });
    } finally {
      setIsLoading(false);
    }
  }

  return (
    <Button
      variant="plain"
      icon={FlaskConical}
      label="Use a test login"
      isLoading={isLoading}
      onPress={signInAsTestUser}
    />
  );
}
