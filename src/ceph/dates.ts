let format: Intl.DateTimeFormat | undefined;

/** "8 Jan 2027", in the device's time zone. The month is a word so that no order is ambiguous. */
export function dayText(iso: string): string {
  format ??= new Intl.DateTimeFormat("en-GB", { day: "numeric", month: "short", year: "numeric" });
  return format.format(new Date(iso));
}
