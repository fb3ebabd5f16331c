/** Choices that belong to the device, whoever is signed in. */
export interface Preferences {
  theme: 'system' | 'light' | 'dark';
  notifications: boolean;
  haptics: boolean;
  notificationsAsked: boolean;
  deniedBannerSeen: boolean;
}

export const DEFAULT_PREFERENCES: Preferences = {
  theme: 'system',
  notifications: true,
  haptics: true,
  notificationsAsked: false,
  deniedBannerSeen: false,
};
