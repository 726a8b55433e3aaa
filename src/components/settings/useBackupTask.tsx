import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorCode } from '@/domain/common/errors';
import { describeError } from '@/i18n/errorText';
import type { TaskControl } from '@/services/backup/progress';

import { ProgressOverlay } from '../common/ProgressOverlay';
import { useShowToast } from '../common/Toast';

/** Runs an export or a restore behind `overlay`. `runTask` resolves to null when it is cancelled. */
export function useBackupTask(title: string) {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const [progress, setProgress] = useState<{ fraction: number; onCancel: () => void } | null>(null);

  async function runTask<Result>(task: (control: TaskControl) => Promise<Result>) {
    const controller = new AbortController();
    const onCancel = () => controller.abort();
    const onProgress = (fraction: number) => setProgress({ fraction, onCancel });
    onProgress(0);
    try {
      return await task({ onProgress, signal: controller.signal });
    } catch (error) {
      if (getErrorCode(error) !== 'CANCELLED') throw error;
      showToast({ tone: 'fair', ...describeError(t, 'CANCELLED') });
      return null;
    } finally {
      setProgress(null);
    }
  }

  return { runTask, overlay: progress && <ProgressOverlay title={title} {...progress} /> };
}
