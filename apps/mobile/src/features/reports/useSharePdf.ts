import { useMutation } from '@tanstack/react-query';

import { showFailure } from '@/components';
import { sharePdf } from '@/services/files/share';

type MakePdf = () => Parameters<typeof sharePdf>[0];

export function useSharePdf(): { share: (make: MakePdf) => void; isBusy: boolean } {
  const { mutate, isPending } = useMutation({
    mutationFn: async (make: MakePdf) => sharePdf(make()),
    onError: (error) => showFailure(error),
  });
  return { share: (make) => mutate(make), isBusy: isPending };
}
