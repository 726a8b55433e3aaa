import { createEmptyDraft, hasDraftKey, type DraftKey } from '@/domain/capture/draft';
import { taskApi } from '@/store/taskApi';

import { useAppSelector } from './useStore';

/** Returns a draft, and which of its photos the background analysis has rejected so far. */
export function useDraft(key: DraftKey) {
  const storedDraft = useAppSelector((state) =>
    state.drafts.find((draft) => hasDraftKey(draft, key)),
  );
  const draft = storedDraft ?? createEmptyDraft(key);
  const { data: rejections = {} } = taskApi.useFindPhotoRejectionsQuery(draft.photos);
  return { draft, rejections };
}
