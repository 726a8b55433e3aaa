import { CodedError } from '@/domain/common/errors';

import type { VinLookup } from '../services';
import { parseVpicResponse } from './parseVpicResponse';

const VPIC_ORIGIN = 'https://vpic.nhtsa.dot.gov';
const LOOKUP_TIMEOUT_MS = 8000;

interface VpicLookupOptions {
  fetch: typeof globalThis.fetch;
  origin?: string;
  timeoutMs?: number;
}

function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) => {
    signal.addEventListener('abort', () => reject(new Error('request timed out')));
  });
}

/** Creates a client of NHTSA's vPIC decoder. Its request contains the VIN and no other data. */
export function createVpicLookup({
  fetch,
  origin = VPIC_ORIGIN,
  timeoutMs = LOOKUP_TIMEOUT_MS,
}: VpicLookupOptions): VinLookup {
  async function fetchText(vin: string, signal: AbortSignal) {
    const url = `${origin}/api/vehicles/DecodeVinValues/${encodeURIComponent(vin)}?format=json`;
    const response = await fetch(url, { credentials: 'omit', signal });
    return { status: response.status, body: await response.text() };
  }

  /** `timeoutMs` covers the headers and the body. */
  async function sendRequest(vin: string) {
    const controller = new AbortController();
    const timeoutId = setTimeout(() => controller.abort(), timeoutMs);
    try {
      // With Expo's `fetch` on Android, `text()` never settles once the body is aborted or cut off.
      return await Promise.race([
        fetchText(vin, controller.signal),
        rejectOnAbort(controller.signal),
      ]);
    } catch (cause) {
      throw new CodedError('VIN_LOOKUP_UNREACHABLE', `request to ${origin} failed`, { cause });
    } finally {
      clearTimeout(timeoutId);
    }
  }

  return {
    async lookup(vin) {
      const { status, body } = await sendRequest(vin);
      // vPIC answers 200 even for an invalid VIN, so any other status is about the service.
      if (status !== 200) throw new CodedError('VIN_SERVICE_UNAVAILABLE', `HTTP status ${status}`);
      const record = parseVpicResponse(body);
      if (!record) throw new CodedError('VIN_NOT_FOUND', 'response has no vehicle');
      return record;
    },
  };
}
