import { useQuery } from '@tanstack/react-query';
import { z } from 'zod';

import { queryClient } from './queryClient';
import { currentAccount } from './sessionStore';

const SHELF_KEY = 'trend-choices';

const choiceSchema = z.object({
  pinned: z.boolean().optional(),
  unit: z.string().optional(),
  laneItemIds: z.array(z.string()).optional(),
});
export type TrendChoice = z.infer<typeof choiceSchema>;

/** By trend key. They lie with the account's records on this device, and go with them at sign-out. */
const choicesSchema = z.record(z.string(), choiceSchema);
export type TrendChoices = Readonly<z.infer<typeof choicesSchema>>;

const NO_CHOICES: TrendChoices = {};

const choicesQuery = {
  queryKey: [SHELF_KEY],
  queryFn: async (): Promise<TrendChoices> =>
    (await currentAccount().shelf.get(SHELF_KEY, choicesSchema)) ?? NO_CHOICES,
  staleTime: Infinity,
  gcTime: Infinity,
};

export function useTrendChoices(): { choices: TrendChoices; loaded: boolean } {
  const { data = NO_CHOICES, isPending } = useQuery(choicesQuery);
  return { choices: data, loaded: !isPending };
}

export async function saveTrendChoice(trendKey: string, change: TrendChoice): Promise<void> {
  const { shelf } = currentAccount();
  await queryClient.ensureQueryData(choicesQuery);
  const choices = queryClient.setQueryData<TrendChoices>(choicesQuery.queryKey, (held) => ({
    ...held,
    [trendKey]: { ...held?.[trendKey], ...change },
  }));
  await shelf.set(SHELF_KEY, choices);
}
