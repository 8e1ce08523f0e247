import { ApiError, getErrorMessage } from "../../api/errors";

interface SendResult {
  sentEmails: string[];
  /** Of the people who already have access. */
  skippedEmails: string[];
  unsentEmails: string[];
  errorMessages: string[];
}

/** Invites one address at a time. An error that would affect every address ends the run. */
export async function sendInvitations(
  emails: string[],
  invite: (email: string) => Promise<void>,
): Promise<SendResult> {
  const result: SendResult = {
    sentEmails: [],
    skippedEmails: [],
    unsentEmails: [],
    errorMessages: [],
  };
  for (const [index, email] of emails.entries()) {
    try {
      await invite(email);
      result.sentEmails.push(email);
    } catch (error) {
      const addressError = error instanceof ApiError && "email" in error.fieldErrors && error;
      if (!addressError) {
        result.unsentEmails.push(...emails.slice(index));
        result.errorMessages.push(getErrorMessage(error));
        break;
      }
      if (addressError.code === "has_access") {
        result.skippedEmails.push(email);
      } else {
        result.unsentEmails.push(email);
        result.errorMessages.push(`${email}: ${addressError.fieldErrors.email?.join(" ")}`);
      }
    }
  }
  return result;
}
