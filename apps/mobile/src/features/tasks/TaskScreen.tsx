import type { StaticScreenProps } from "@react-navigation/native";

import type { Task } from "../../api/types";

type Props = StaticScreenProps<{
  sessionId: string;
  taskId?: string;
  initialValues?: Partial<Task>;
}>;

/** Shows and edits a task. Without `taskId` it creates one. */
export function TaskScreen(_props: Props) {
  return null;
}
