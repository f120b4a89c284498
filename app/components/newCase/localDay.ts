/** The `YYYY-MM-DD` day of a moment, by the device's clock. */
export function dayOf(moment: Date): string {
  return new Date(Date.UTC(moment.getFullYear(), moment.getMonth(), moment.getDate())).toISOString().slice(0, 10);
}

/** Noon, which no change of summer time moves to another day. */
export function momentOn(day: string): Date {
  return new Date(`${day}T12:00:00`);
}
