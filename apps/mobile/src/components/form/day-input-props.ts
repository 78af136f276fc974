export interface DayInputProps {
  label: string;
  /** `YYYY-MM-DD`, or empty. */
  day: string;
  latest?: string | undefined;
  onChange: (day: string) => void;
}
