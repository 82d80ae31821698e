import type {Day} from '@pumpsetu/domain';

export interface DayInputProps {
  label: string;
  /** Empty until a day is picked. */
  value: Day;
  onChange(day: Day): void;
  min?: Day;
  max?: Day;
  invalid?: boolean;
}
