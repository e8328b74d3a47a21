import type { LegMode, TripModes } from "@/domain/schedule/legs";
import Segmented from "@/ui/components/Segmented";

const OPTIONS: { value: LegMode; label: string }[] = [
  { value: "walk", label: "Walk" },
  { value: "transit", label: "Walk + transit" },
  { value: "drive", label: "Drive" },
];

interface Props {
  label: string;
  value: TripModes;
  onChange: (modes: TripModes) => void;
}

export default function TravelModeField({ label, value, onChange }: Props) {
  const { travelMode, longLegMode } = value;
  return (
    <Segmented<LegMode>
      label={label}
      options={OPTIONS}
      value={travelMode === "walk" ? (longLegMode ?? "walk") : travelMode}
      onChange={mode =>
        onChange(
          mode === "transit"
            ? { travelMode: "walk", longLegMode: mode }
            : { travelMode: mode, longLegMode: undefined },
        )
      }
    />
  );
}
