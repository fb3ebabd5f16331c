import type { Shift, User } from '../../domain/records';
import { shiftAt } from '../../domain/shifts';
import { DAY, HOUR, later, plus, type Instant } from '../../domain/time';
import { testLogins, type TestLogin } from './logins';
import { demoOptions, type DemoOptions } from './options';
import { Player } from './Player';
import { demoPerson } from './roster';
import { setUpTaps } from './setUp';
import { planShift, planTaps, rosterTaps } from './shiftPlan';
import { handoverTaps, workTaps } from './shiftTaps';
import type { DemoSite } from './site';
import { withTrouble } from './trouble';

export interface Demo {
  logins: TestLogin[];
  /** None on a new mine. On one that a developer has changed, the rules may turn some changes down. */
  refusals: string[];
}

/**
 * Enters a mine and its shifts up to `now`, through the rules that a device uses.
 * Given the time that an earlier run reached, it adds only the shifts that have begun since.
 */
export async function playDemo(
  site: DemoSite,
  now: Instant,
  chosen: Partial<DemoOptions> = {},
  playedUntil?: Instant,
): Promise<Demo> {
  const options = demoOptions(now, chosen);
  const from = later(plus(now, -options.days * DAY - 12.5 * HOUR), playedUntil);
  const player = new Player(site, from);
  const signIn = (person: number): Promise<User> =>
    site.signIn(demoPerson(options, person).email, options.timeZone);
  const manager = await signIn(0);
  await site.passTime(manager);
  let records = await site.read(manager);

  async function playShift(shift: Shift): Promise<void> {
    const planned = planShift(records, shift, 'final', options);
    await player.enter(handoverTaps(records, planned));
    const { plan, taps } = shift.endAt > now ? withTrouble(planned, now) : { plan: planned, taps: [] };
    await player.enter([...workTaps(await site.read(manager), plan), ...taps].filter(({ at }) => at <= now));
  }

  if (!playedUntil) {
    await player.enter(records.all('mine').flatMap((mine) => setUpTaps(manager, mine, options, from)));
    for (let person = 1; person < options.people; person++) await signIn(person);
    records = await site.read(manager);
  }

  let shift = shiftAt(records, from);
  let played = false;
  for (; shift && shift.startAt <= now; shift = shiftAt(records, shift.endAt)) {
    if (shift.startAt <= from || shift.state !== 'draft') continue;
    await playShift(shift);
    records = await site.read(manager);
    played = true;
  }
  player.waitUntil(now);
  if (played) await player.enter(rosterTaps(await site.read(manager), now));
  if (played && shift?.state === 'draft')
    await player.enter(planTaps(planShift(records, shift, 'draft', options), now));
  return { logins: testLogins(records, manager, now), refusals: player.refusals };
}
