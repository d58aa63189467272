export const HAS_PHONE_LOCK = false;

export async function askForOwner(_promptMessage: string): Promise<'noScreenLock'> {
  return 'noScreenLock';
}

export async function hideInSwitcher(_isHidden: boolean): Promise<void> {}
