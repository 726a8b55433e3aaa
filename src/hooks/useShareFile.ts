import { useContext } from 'react';

import type { SharedFileType } from '@/services/services';

import { ErrorHandlerContext } from './useAction';
import { useServices } from './useServices';

/** Opens the system share sheet without waiting: its promise may never settle after a cancel. */
export function useShareFile() {
  const { exporter } = useServices();
  const showError = useContext(ErrorHandlerContext);
  return (uri: string, type: SharedFileType): void => {
    exporter.shareFile(uri, type).catch(showError);
  };
}
