import ClockAlert from "lucide-react-native/icons/clock-alert";
import { describeBreak, formatMinutes } from "@/domain/trips/todayWords";
import Banner from "@/ui/components/Banner";
import Button from "@/ui/components/Button";
import { useTodayTools } from "./todayContext";

const MOST_SENTENCES = 2;

interface Props {
  offersReplan: boolean;
}

/** Shown only when the delay breaks a booking, a departure or a closing time. */
export default function DelayBanner({ offersReplan }: Props) {
  const { today, clock, openReplan } = useTodayTools();
  const { behindMinutes, brokenByDelay, rest } = today;
  if (brokenByDelay.length === 0) return null;
  return (
    <Banner
      hue="caution"
      icon={ClockAlert}
      title={
        behindMinutes > 0
          ? `You are ${formatMinutes(behindMinutes)} behind`
          : "The rest of today no longer fits"
      }
      message={brokenByDelay
        .slice(0, MOST_SENTENCES)
        .map(warning => describeBreak(today, warning, clock.formatTime))
        .join(" ")}
    >
      {offersReplan && rest.stops.length > 0 && (
        <Button
          label="Replan the rest of today"
          tone="floating"
          size="small"
          onPress={openReplan}
        />
      )}
    </Banner>
  );
}
