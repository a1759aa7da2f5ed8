/** "8 Jan 2027", in the device's time zone. The month is a word so that no order is ambiguous. */
export function dayText(iso: string): string {
  // The language fixes this form, and it spares the case list the time that Intl takes to load.
  const [, month, day, year] = new Date(iso).toDateString().split(" ");
  return `${Number(day)} ${month} ${year}`;
}
