import { Button } from "../../../ui/Button";

interface CompletedToggleProps {
  isExpanded: boolean;
  onChange: (isExpanded: boolean) => void;
}

/** The action of the header above a list's completed tasks. */
export function CompletedToggle({ isExpanded, onChange }: CompletedToggleProps) {
  const label = isExpanded ? "Hide" : "Show";
  return (
    <Button
      label={label}
      accessibilityLabel={`${label} completed tasks`}
      variant="plain"
      size="small"
      onPress={() => onChange(!isExpanded)}
    />
  );
}
