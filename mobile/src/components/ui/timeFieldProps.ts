export type TimeFieldProps = {
  label: string;
  /** HH:mm */
  value: string;
  onChange: (value: string) => void;
};
