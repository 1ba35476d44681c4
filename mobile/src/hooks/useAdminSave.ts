import { useTranslation } from 'react-i18next';

import { useAdminRefetch } from './useAdminRefetch';
import { useFeedback } from './useFeedback';

type CompleteSave = <Result>(request: Promise<Result>, message?: string) => Promise<Result>;

/** Returns a function that awaits a write, reloads the dealer's set-up and then shows a toast. */
export function useAdminSave(): CompleteSave {
  const { t } = useTranslation();
  const { showSuccess } = useFeedback();
  const refetchAdminData = useAdminRefetch();

  return async (request, message = t('admin.saved')) => {
    const result = await request;

    await refetchAdminData();
    showSuccess(message);
    return result;
  };
}
