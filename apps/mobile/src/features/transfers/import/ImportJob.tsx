import { StackActions, useNavigation } from "@react-navigation/native";
import CircleCheck from "lucide-react-native/icons/circle-check";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import Undo2 from "lucide-react-native/icons/undo-2";
import { ScrollView, StyleSheet, View } from "react-native";

import { useIsOffline } from "../../../client/hooks/useClient";
import { confirmImport, undoImport, type TaskImport } from "../../../client/mutations/imports";
import { isolateName, pluralize } from "../../../lib/text";
import { spacing } from "../../../theme/tokens";
import { Banner } from "../../../ui/Banner";
import { Button } from "../../../ui/Button";
import { EmptyState } from "../../../ui/EmptyState";
import { IconTile } from "../../../ui/IconTile";
import { OfflineBanner } from "../../../ui/OfflineBanner";
import { confirmAction } from "../../../ui/overlays/confirmAction";
import { Screen } from "../../../ui/Screen";
import { ScreenFooter } from "../../../ui/ScreenFooter";
import { ScreenHeader } from "../../../ui/ScreenHeader";
import { TapGuard } from "../../../ui/TapGuard";
import { Text } from "../../../ui/Text";
import { FileSummary } from "./FileSummary";
import { ImportProgress } from "./ImportProgress";
import { ImportReport } from "./ImportReport";
import { describeState, describeTarget, IMPORT_TITLE } from "./importText";
import { useImportJob } from "./useImportJob";

interface ImportJobProps {
  taskImport: TaskImport;
  onChooseFile: () => void;
}

function ActiveJob({ taskImport }: ImportJobProps) {
  const navigation = useNavigation();
  return (
    <>
      <ImportProgress
        title={describeState(taskImport)}
        message="You can leave this screen. We'll tell you when it's done."
        progress={taskImport.progress / 100}
      />
      <ScreenFooter>
        <Button label="Keep working" variant="secondary" onPress={() => navigation.goBack()} />
      </ScreenFooter>
    </>
  );
}

function FinishedJob({ taskImport }: ImportJobProps) {
  const { id, sessionId, counts, report, error } = taskImport;
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const { startJob, isStarting } = useImportJob(id, undoImport);

  async function confirmUndo() {
    const isConfirmed = await confirmAction({
      title: "Undo this import?",
      message: `${pluralize(counts.tasks, "imported task")} will move to the session's trash, with any changes made since.`,
      confirmLabel: "Move to trash",
      isDestructive: true,
    });
    if (isConfirmed) startJob();
  }

  function openTasks() {
    navigation.dispatch(StackActions.popTo("Session", { sessionId, view: "tasks" }));
  }

  return (
    <>
      {error !== null && <Banner tone="danger" message={`Undo didn't finish. ${error}`} />}
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.outcome}>
          <IconTile icon={CircleCheck} tone="success" size={64} />
          <Text role="heading" aria-live="polite" variant="title" align="center">
            {describeState(taskImport)}
          </Text>
          {report.length === 0 && (
            <Text color="muted" align="center">
              Nothing was skipped or changed.
            </Text>
          )}
        </View>
        <FileSummary taskImport={taskImport} />
        <ImportReport title="Skipped or changed" entries={report} />
      </ScrollView>
      <ScreenFooter hasDivider>
        <Button label="Open tasks" onPress={openTasks} />
        <Button
          label="Undo import"
          variant="secondary"
          icon={Undo2}
          isLoading={isStarting}
          isDisabled={isOffline}
          onPress={() => void confirmUndo()}
        />
      </ScreenFooter>
    </>
  );
}

function FailedJob({ taskImport, onChooseFile }: ImportJobProps) {
  const isOffline = useIsOffline();
  const { startJob, isStarting } = useImportJob(taskImport.id, confirmImport);
  return (
    <>
      <EmptyState
        icon={TriangleAlert}
        tone="danger"
        title={describeState(taskImport)}
        message={taskImport.error ?? undefined}
      />
      <ScreenFooter>
        <Button
          label="Retry"
          icon={RotateCw}
          isLoading={isStarting}
          isDisabled={isOffline}
          onPress={startJob}
        />
        <Button label="Choose another file" variant="secondary" onPress={onChooseFile} />
      </ScreenFooter>
    </>
  );
}

function UndoneJob({ taskImport, onChooseFile }: ImportJobProps) {
  const navigation = useNavigation();
  const { sessionId, sessionName } = taskImport;
  return (
    <>
      <EmptyState
        icon={Undo2}
        tone="neutral"
        title={describeState(taskImport)}
        message={`Its tasks are in the trash of “${isolateName(sessionName)}”, where you can restore them.`}
      />
      <ScreenFooter>
        <Button label="Import a file" onPress={onChooseFile} />
        {sessionId !== null && (
          <Button
            label="Open trash"
            variant="secondary"
            onPress={() => navigation.navigate("Trash", { sessionId })}
          />
        )}
      </ScreenFooter>
    </>
  );
}

/** A confirmed import: its progress, then its report and Undo. */
export function ImportJob(props: ImportJobProps) {
  const { state, sessionName } = props.taskImport;
  return (
    <Screen>
      <ScreenHeader title={IMPORT_TITLE} subtitle={describeTarget(sessionName)} />
      <OfflineBanner detail="This updates when you reconnect." />
      <TapGuard layoutKey={state}>
        {(state === "running" || state === "undoing") && <ActiveJob {...props} />}
        {state === "done" && <FinishedJob {...props} />}
        {state === "failed" && <FailedJob {...props} />}
        {state === "undone" && <UndoneJob {...props} />}
      </TapGuard>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.lg },
  outcome: { alignItems: "center", gap: spacing.sm, padding: spacing.xxl },
});
