/** The tabs in their order. Each icon has an `-outline` twin, shown while the tab is not the current one. */
export const TABS = [
  { name: 'index', title: 'Today', icon: 'today' },
  { name: 'goals', title: 'Goals', icon: 'flag' },
  { name: 'records', title: 'Records', icon: 'folder-open' },
  { name: 'dashboard', title: 'Dashboard', icon: 'fitness' },
  { name: 'profile', title: 'Profile', icon: 'person-circle' },
] as const;
