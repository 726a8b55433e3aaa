import { createContext, useContext, useEffect, useRef, useState } from 'react';

/** An image view that never reports must not block its caller for good. */
const DISPLAY_TIMEOUT_MS = 5000;

/** Holds a promise for each mounted photo, which resolves when it is displayed or has failed. */
export const PhotoDisplayContext = createContext<Set<Promise<void>> | null>(null);

/** Registers the photo at `uri`, and returns the function that reports it as displayed or failed. */
export function useReportPhotoDisplay(uri: string): () => void {
  const displayPromises = useContext(PhotoDisplayContext);
  const resolveRef = useRef(() => {});
  useEffect(() => {
    const promise = new Promise<void>((resolve) => (resolveRef.current = resolve));
    displayPromises?.add(promise);
    return () => void displayPromises?.delete(promise);
  }, [displayPromises, uri]);
  return () => resolveRef.current();
}

/** `waitForPhotos` covers the photos below a `PhotoDisplayContext` with `displayPromises`. */
export function usePhotoDisplay() {
  const [displayPromises] = useState(() => new Set<Promise<void>>());

  function waitForPhotos(): Promise<void> {
    return new Promise((resolve) => {
      const timeoutId = setTimeout(resolve, DISPLAY_TIMEOUT_MS);
      void Promise.all(displayPromises).then(() => {
        clearTimeout(timeoutId);
        resolve();
      });
    });
  }

  return { displayPromises, waitForPhotos };
}
