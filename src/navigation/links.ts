import type { LinkingOptions } from '@react-navigation/native';
import type { Role } from '../../domain/vocabulary';
import { openTo, PAGES, TABS } from './destinations';
import type { StackParams } from './routes';

export type Links = LinkingOptions<StackParams & { SignIn: undefined }>['config'];

/** Sign-in leaves the address as it was opened, so that a link leads on to its screen. */
export const ARRIVAL_LINKS: Links = { screens: { SignIn: { path: 'sign-in', alias: ['*'] } } };

/** After a sign-out it takes an address of its own, so that the next person starts at their home. */
export const SIGNED_OUT_LINKS: Links = { screens: { SignIn: 'sign-in' } };

/** Any other address, that of another role's screen included, opens the role's home. */
export function linksFor(role: Role): Links {
  return {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: Object.fromEntries(openTo(role, TABS).map((name) => [name, TABS[name].path])) },
      ...Object.fromEntries(openTo(role, PAGES).map((name) => [name, PAGES[name].path])),
    },
  };
}
