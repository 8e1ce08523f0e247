import { formatNumber } from "../../lib/text";
import { ChipRow } from "../../ui/ChipRow";
import { ToggleChip } from "../../ui/ToggleChip";
import { FIGURE_TEXTS, type Figure, type TaskCounts } from "./figures";

interface FigureBarProps {
  figures: readonly Figure[];
  counts: TaskCounts | undefined;
  value: Figure;
  onChange: (figure: Figure) => void;
}

export function FigureBar({ figures, counts, value, onChange }: FigureBarProps) {
  return (
    <ChipRow>
      {figures.map((figure) => {
        const { label } = FIGURE_TEXTS[figure];
        return (
          <ToggleChip
            key={figure}
            label={counts ? `${label} ${formatNumber(counts[figure])}` : label}
            isOn={figure === value}
            onChange={() => onChange(figure)}
          />
        );
      })}
    </ChipRow>
  );
}
