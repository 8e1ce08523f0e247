import { showError } from "./showError";
import { showToast } from "./showToast";

/** Shows `message` or the error of `request` as a toast. Resolves to whether it succeeded. */
export async function reportResult(request: Promise<unknown>, message: string): Promise<boolean> {
  try {
    await request;
    showToast({ message });
    return true;
  } catch (error) {
    showError(error);
    return false;
  }
}
