import Check from "lucide-react-native/icons/check";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";

import { getFirstDayOfWeek } from "../../../lib/deviceLocale";
import { describePattern, describeRecurrence } from "../../../lib/recurrence/describeRecurrence";
import { createRecurrence, type Recurrence } from "../../../lib/recurrence/recurrence";
import {
  buildRule,
  createPattern,
  hasExplicitDays,
  readRule,
  WORKDAYS,
  type RepeatPattern,
} from "../../../lib/recurrence/repeatPattern";
import { Divider } from "../../../ui/Divider";
import { Icon } from "../../../ui/Icon";
import { ListRow } from "../../../ui/ListRow";
import { presentOverlay } from "../../../ui/overlays/overlayStore";
import { SheetBody } from "../../../ui/overlays/SheetBody";
import { CustomRepeatSheet } from "./CustomRepeatSheet";

const PRESETS: Partial<RepeatPattern>[] = [
  { frequency: "daily" },
  { frequency: "weekly", weekdays: WORKDAYS },
  { frequency: "weekly" },
  { frequency: "weekly", interval: 2 },
  { frequency: "monthly" },
  { frequency: "monthly", monthlyBy: "weekday" },
  { frequency: "yearly" },
];

interface RecurrenceOptions {
  recurrence: Recurrence | null;
  /** The due date or start, as a local date. The suggestions use its weekday and day. */
  startDate: Date;
}

/** Resolves with the new value, null for no repeat, or undefined if nothing changed. */
export async function pickRecurrence({
  recurrence,
  startDate,
}: RecurrenceOptions): Promise<Recurrence | null | undefined> {
  const pattern = recurrence ? readRule(recurrence.rule, startDate) : undefined;
  const storedRule = recurrence?.rule ?? null;
  const editableRule = pattern ? buildRule(pattern) : storedRule;
  // `startDate` can be a postponed date, so a rule without days matches no suggestion with days.
  const currentRule = storedRule && hasExplicitDays(storedRule) ? editableRule : storedRule;
  const rule = await presentOverlay<string | null>({ label: "Repeat" }, (close) => (
    <RepeatSheet
      recurrence={recurrence}
      startDate={startDate}
      pattern={pattern}
      currentRule={currentRule}
      onChoose={close}
    />
  ));
  if (rule === undefined || rule === currentRule) return undefined;
  if (rule === null) return null;
  // A new end keeps the time zone. New days were chosen from this device's calendar.
  const hasSameDays = recurrence && removeEnd(rule) === removeEnd(editableRule ?? "");
  return hasSameDays ? { ...recurrence, rule } : createRecurrence(rule);
}

function removeEnd(rule: string): string {
  return rule.replace(/;(?:COUNT|UNTIL)=.*/, "");
}

interface RepeatSheetProps extends RecurrenceOptions {
  /** Undefined without a rule, and for one that the app cannot edit. */
  pattern: RepeatPattern | undefined;
  currentRule: string | null;
  onChoose: (rule: string | null) => void;
}

function RepeatSheet({ recurrence, startDate, pattern, currentRule, onChoose }: RepeatSheetProps) {
  const options = [
    { rule: null, label: "Doesn't repeat" },
    ...PRESETS.map((fields) => createPattern(startDate, fields)).map((preset) => ({
      rule: buildRule(preset),
      label: describePattern(preset),
    })),
  ];
  if (recurrence && !options.some(({ rule }) => rule === currentRule)) {
    options.push({ rule: currentRule ?? "", label: describeRecurrence(recurrence) });
  }

  async function customizeRule() {
    const initialPattern = pattern ?? createPattern(startDate, { weekStart: getFirstDayOfWeek() });
    const rule = await presentOverlay<string>({ label: "Custom repeat" }, (close) => (
      <CustomRepeatSheet initialPattern={initialPattern} startDate={startDate} onDone={close} />
    ));
    if (rule) onChoose(rule);
  }

  return (
    <SheetBody title="Repeat">
      {options.map(({ rule, label }) => (
        <ListRow
          key={rule}
          role="radio"
          aria-checked={rule === currentRule}
          title={label}
          trailing={rule === currentRule && <Icon icon={Check} color="accent" />}
          onPress={() => onChoose(rule)}
        />
      ))}
      <Divider />
      <ListRow icon={SlidersHorizontal} title="Custom…" onPress={() => void customizeRule()} />
    </SheetBody>
  );
}
