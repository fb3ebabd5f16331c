export const LIMITS = {
  bodyBytes: 2 * 1024 * 1024,
  pushItems: 500,
  nameLength: 120,
  noteLength: 2000,
  quantity: 1_000_000,
  places: 5000,
  units: 2000,
  people: 20_000,
  crews: 2000,
  tasksPerShift: 5000,
  dashboardYears: 5,
  /** How long after a shift closes a change made before the close is still taken. */
  lateDays: 30,
} as const;
