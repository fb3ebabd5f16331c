import type { EquipmentKind, PlaceType, Role } from '../vocabulary';

/** Lower-case words without accents or punctuation: "Drill_Jumbo" and "drill jumbo" are alike. */
export function plainWords(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/[\s!-/:-@[-`{-~–—’]+/g, ' ')
    .trim();
}

/** The first pattern that fits wins, so the more particular come first: a fuel truck hauls no rock. */
type Names<Term> = readonly (readonly [Term, RegExp])[];

const KIND_NAMES: Names<EquipmentKind> = [
  ['charger', /\b(charg(er|ers|ing|e up)|charmec|anfo|emulsion|explosives?)\b/],
  ['bolter', /\b((rock|cable|roof)?bolt(er|ers|ing)?|boltec)\b/],
  ['scaler', /\bscal(er|ers|ing)\b/],
  [
    'utility',
    /\b(utility|ute|lv|light vehicle|service|fuel|lube|water|boom truck|crane|scissor|grader|personnel|carrier|telehandler|forklift|tractor|shotcrete|sprayer|agitator|mixer|other)\b/,
  ],
  ['drill_jumbo', /\b(jumbos?|drills?|drilling|drilljumbo|boomer|simba|long ?hole)\b/],
  ['loader', /\b(loaders?|lhds?|l h d|load haul dump|boggers?|scoop(s|tram)?|mucker)\b/],
  ['truck', /\b((dump|haul|mine)?trucks?|dumper|hauler|tipper|adt|camion)\b/],
];

const TYPE_NAMES: Names<PlaceType> = [
  ['drawpoint', /\b(draw ?points?|dp)\b/],
  ['ramp', /\b(ramps?|decline|incline)\b/],
  ['heading', /\b(headings?|hdg|drive|drift|cross ?cut|x ?cut|face|development|dev|tunnel)\b/],
  ['stope', /\b(stopes?|stoping|panel)\b/],
  ['other', /\b(other|workshop|sump|stockpile|remuck|ore ?pass|raise|shaft|magazine|bay|station)\b/],
];

// A role that gives power must be the whole cell: a "manager's assistant" is not a Manager.
const ROLE_NAMES: Names<Role> = [
  ['manager', /^((mine|general|production|operations|underground) )?(manager|superintendent)$/],
  ['supervisor', /^((shift|mine|crew|production|underground) ?)?(supervisor|boss|foreman|shifter)$/],
  ['operator', /\b(operators?|miner|driver|driller|blaster|bolter|surveyor|worker)\b/],
];

function termFor<Term>(names: Names<Term>, text: string): Term | undefined {
  const words = plainWords(text);
  return names.find(([, pattern]) => pattern.test(words))?.[0];
}

export const kindNamed = (text: string): EquipmentKind | undefined => termFor(KIND_NAMES, text);
export const placeTypeNamed = (text: string): PlaceType | undefined => termFor(TYPE_NAMES, text);
export const roleNamed = (text: string): Role | undefined => termFor(ROLE_NAMES, text);
