import Archive from "lucide-react-native/icons/archive";
import CircleAlert from "lucide-react-native/icons/circle-alert";

import { usePermissions, useSessionValue } from "../../../client/hooks/useSession";
import { Banner } from "../../../ui/Banner";
import { EditorBanner } from "../../items/editing/EditorBanner";
import type { TaskEditorState } from "./useTaskEditor";

/** Says why the task cannot be edited, or that typed text has not been saved. */
export function TaskBanner({ editor }: { editor: TaskEditorState }) {
  const { sessionId, hasChanges, isAutoSaved, isSaving, typing } = editor;
  const { canEdit } = usePermissions(sessionId);
  const isArchived = useSessionValue(sessionId, (session) => session?.archived);
  return (
    <>
      <EditorBanner
        sessionId={sessionId}
        editor={editor}
        canEdit={canEdit}
        offlineDetail={hasChanges ? "Your changes aren’t saved yet." : undefined}
      />
      {isArchived && !hasChanges && (
        <Banner tone="neutral" icon={Archive} message="This session is archived and read-only." />
      )}
      {isAutoSaved && hasChanges && !isSaving && !typing.isTyping && (
        <Banner
          icon={CircleAlert}
          message="Your changes aren’t saved yet."
          action={{ label: "Save", onPress: () => void editor.saveRemainingEdits() }}
        />
      )}
    </>
  );
}
