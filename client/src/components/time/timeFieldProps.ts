/** A time of day, held as text like any field's. `DeviceClock` reads and writes it. */
export interface TimeFieldProps {
  label: string;
  /** Shown while it is empty. */
  placeholder: string;
  text: string;
  onChangeText: (text: string) => void;
  /** Where a picker starts while the field is empty, in minutes from midnight. */
  suggestedAt: number;
}
