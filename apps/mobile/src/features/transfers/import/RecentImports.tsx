import { isolateName } from "../../../lib/text";
import { IconTile } from "../../../ui/IconTile";
import { ListRow } from "../../../ui/ListRow";
import { SectionHeader } from "../../../ui/SectionHeader";
import { describeState } from "./importText";
import { SOURCES } from "./sources";
import { useImports, useRecentEntries } from "./useImports";

interface RecentImportsProps {
  /** Limits the list to one session. */
  sessionId: string | undefined;
  onOpen: (importId: string) => void;
}

/** Leads back to the progress, report and Undo of this phone's imports. */
export function RecentImports({ sessionId, onOpen }: RecentImportsProps) {
  const imports = useImports(useRecentEntries()).filter(
    (taskImport) => !sessionId || taskImport.sessionId === sessionId,
  );
  if (imports.length === 0) return null;
  return (
    <>
      <SectionHeader title="Recent imports" />
      {imports.map((taskImport) => (
        <ListRow
          key={taskImport.id}
          title={taskImport.fileName}
          subtitle={`${describeState(taskImport)} · ${isolateName(taskImport.sessionName)}`}
          leading={<IconTile icon={SOURCES[taskImport.format].icon} />}
          hasChevron
          onPress={() => onOpen(taskImport.id)}
        />
      ))}
    </>
  );
}
