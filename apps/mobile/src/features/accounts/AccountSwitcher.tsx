/** The current account's icon and name in the home header. Opens the account drawer. */
export function AccountSwitcher() {
  return null;
}
