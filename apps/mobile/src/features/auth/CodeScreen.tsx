import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { ApiError, getErrorMessage, hasStatus } from "../../api/errors";
import { LIMITS } from "../../api/generated/limits";
import { exchangeSignInCode, requestSignInCode } from "../../client/mutations/auth";
import { saveCredentials } from "../../platform/credentialsStore";
import { useServices } from "../../platform/services";
import { Button } from "../../ui/Button";
import { showToast } from "../../ui/overlays/showToast";
import { TextField } from "../../ui/TextField";
import type { SignInScreenProps } from "./signInRoutes";
import { SignInStep } from "./SignInStep";

/** "1234 5678 9", as the email prints the long code. */
function groupDigits(digits: string): string {
  return digits.replace(/.{4}(?=.)/gu, "$& ");
}

export function CodeScreen({ route }: SignInScreenProps<"Code">) {
  const { serverUrl, email } = route.params;
  const { deviceName } = useServices();
  const [code, setCode] = useState("");
  // The email also has a long code, which the server accepts when it has blocked the short one.
  const [isLongCode, setIsLongCode] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();
  const [notice, setNotice] = useState(route.params.notice);
  const [pendingRequest, setPendingRequest] = useState<"signIn" | "resend">();
  const codeLength = isLongCode ? LIMITS.longSignInCode : LIMITS.signInCode;

  async function signIn(enteredCode: string) {
    if (pendingRequest) return;
    setPendingRequest("signIn");
    try {
      const body = { email, code: enteredCode, deviceName };
      saveCredentials(await exchangeSignInCode(serverUrl, body));
    } catch (error) {
      // The digits stay: while the short code is blocked, new emails have only the long code.
      if (hasStatus(error, 429)) setIsLongCode(true);
      if (hasStatus(error, 422)) setHasFailed(true);
      const fieldError = error instanceof ApiError ? error.fieldErrors.code?.[0] : undefined;
      setErrorMessage(fieldError ?? getErrorMessage(error));
    } finally {
      setPendingRequest(undefined);
    }
  }

  async function resendCode() {
    setPendingRequest("resend");
    setNotice(undefined);
    try {
      await requestSignInCode(serverUrl, email);
      resetCode({ isLong: isLongCode });
      showToast({ message: "We sent you another email" });
    } catch (error) {
      setNotice(getErrorMessage(error));
    } finally {
      setPendingRequest(undefined);
    }
  }

  function resetCode({ isLong }: { isLong: boolean }) {
    setIsLongCode(isLong);
    setCode("");
    setErrorMessage(undefined);
  }

  function changeCode(text: string) {
    // A pasted code may include spaces or surrounding text.
    const allDigits = text.replace(/\P{Nd}/gu, "");
    // The first digits of a typed long code are submitted as a short code.
    const isStillTyping = pendingRequest === "signIn" && allDigits.length > LIMITS.signInCode;
    const isLong = isLongCode || isStillTyping || allDigits.length === LIMITS.longSignInCode;
    const length = isLong ? LIMITS.longSignInCode : LIMITS.signInCode;
    const digits = allDigits.slice(0, length);
    setIsLongCode(isLong);
    setCode(digits);
    setErrorMessage(undefined);
    if (digits.length === length && digits !== code) void signIn(digits);
  }

  return (
    <SignInStep
      title="Check your email"
      message={`Enter the ${codeLength}-digit code sent to ${email}. It works for 10 minutes.`}
      notice={notice}
    >
      <TextField
        label={isLongCode ? "Long code" : "Code"}
        value={isLongCode ? groupDigits(code) : code}
        onChangeText={changeCode}
        error={errorMessage}
        hint="No email? Check your spam folder, or ask the person who runs this server."
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        inputStyle={[styles.code, isLongCode && styles.longCode]}
      />
      <Button
        label="Sign in"
        isLoading={pendingRequest === "signIn"}
        isDisabled={code.length < codeLength}
        onPress={() => signIn(code)}
      />
      <View>
        <Button
          variant="plain"
          label="Send a new code"
          isLoading={pendingRequest === "resend"}
          onPress={resendCode}
        />
        {(hasFailed || isLongCode) && (
          <Button
            variant="plain"
            label={isLongCode ? "Use the short code" : "Use the long code"}
            onPress={() => resetCode({ isLong: !isLongCode })}
          />
        )}
      </View>
    </SignInStep>
  );
}

const styles = StyleSheet.create({
  code: { fontSize: 28, lineHeight: 34, fontWeight: "600", letterSpacing: 10, textAlign: "center" },
  longCode: { fontSize: 17, letterSpacing: 0.5 },
});
