import { useState } from "react";
import { StyleSheet } from "react-native";

import { ApiError, getErrorMessage } from "../../api/errors";
import { LIMITS } from "../../api/generated/limits";
import { exchangeSignInCode, requestSignInCode } from "../../client/mutations/auth";
import { saveCredentials } from "../../platform/credentialsStore";
import { Button } from "../../ui/Button";
import { showError } from "../../ui/overlays/showError";
import { showToast } from "../../ui/overlays/showToast";
import { TextField } from "../../ui/TextField";
import type { SignInScreenProps } from "./signInRoutes";
import { SignInStep } from "./SignInStep";

export function CodeScreen({ route }: SignInScreenProps<"Code">) {
  const { serverUrl, email } = route.params;
  const [code, setCode] = useState("");
  const [errorMessage, setErrorMessage] = useState<string>();
  const [pendingRequest, setPendingRequest] = useState<"signIn" | "resend">();

  async function signIn(enteredCode: string) {
    if (pendingRequest) return;
    setPendingRequest("signIn");
    try {
      saveCredentials(await exchangeSignInCode(serverUrl, { email, code: enteredCode }));
    } catch (error) {
      const fieldError = error instanceof ApiError ? error.fieldErrors.code?.[0] : undefined;
      setErrorMessage(fieldError ?? getErrorMessage(error));
    } finally {
      setPendingRequest(undefined);
    }
  }

  async function resendCode() {
    setPendingRequest("resend");
    try {
      await requestSignInCode(serverUrl, email);
      changeCode("");
      showToast({ message: "We sent you a new code" });
    } catch (error) {
      showError(error);
    } finally {
      setPendingRequest(undefined);
    }
  }

  function changeCode(text: string) {
    // A pasted code may include spaces or surrounding text.
    const digits = text.replace(/\P{Nd}/gu, "").slice(0, LIMITS.signInCode);
    setCode(digits);
    setErrorMessage(undefined);
    if (digits.length === LIMITS.signInCode && digits !== code) void signIn(digits);
  }

  return (
    <SignInStep
      title="Check your email"
      message={`We sent a 6-digit code to ${email}. It works for 10 minutes.`}
    >
      <TextField
        label="Code"
        value={code}
        onChangeText={changeCode}
        error={errorMessage}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        inputStyle={styles.code}
      />
      <Button
        label="Sign in"
        isLoading={pendingRequest === "signIn"}
        isDisabled={code.length < LIMITS.signInCode}
        onPress={() => signIn(code)}
      />
      <Button
        variant="plain"
        label="Send a new code"
        isLoading={pendingRequest === "resend"}
        onPress={resendCode}
      />
    </SignInStep>
  );
}

const styles = StyleSheet.create({
  code: { fontSize: 28, lineHeight: 34, fontWeight: "600", letterSpacing: 10, textAlign: "center" },
});
