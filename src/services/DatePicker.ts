/** A calendar date with no time zone, as `YYYY-MM-DD`. */
export type LocalDate = string;

export interface DatePicker {
  /** Opens the system dialog. Resolves null when the user cancels. */
  pickDate(initialDate: LocalDate, minimumDate: LocalDate): Promise<LocalDate | null>;
}
