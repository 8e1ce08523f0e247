/** The My Tasks tab. */
export function MyTasksScreen() {
  return null;
}
