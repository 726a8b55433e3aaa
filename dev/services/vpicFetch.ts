import type { DevOptions } from '../options';

const SAMPLE_RESULT = {
  ErrorCode: '0',
  Make: 'HONDA',
  Model: 'Civic',
  ModelYear: '2016',
  DisplacementL: '1.799',
  FuelTypePrimary: 'Gasoline',
};
const MAKE_ONLY_RESULT = { ErrorCode: '8', Make: 'MERCEDES-BENZ', Model: '', ModelYear: '2001' };
const EMPTY_RESULT = { ErrorCode: '6,7,11', Make: '', Model: '', ModelYear: '' };

/** Creates a `fetch` that answers for the vPIC server as the `vin` URL parameter selects. */
export function createVpicFetch({ vin }: DevOptions): typeof fetch {
  return () => {
    switch (navigator.onLine ? vin : 'throw') {
      case 'record':
        return Promise.resolve(Response.json({ Results: [SAMPLE_RESULT] }));
      case 'makeOnly':
        return Promise.resolve(Response.json({ Results: [MAKE_ONLY_RESULT] }));
      case 'unavailable':
        return Promise.resolve(new Response(null, { status: 503 }));
      case 'empty':
        return Promise.resolve(Response.json({ Results: [EMPTY_RESULT] }));
      case 'throw':
        return Promise.reject(new TypeError('Failed to fetch'));
      case 'hang':
        return new Promise(() => undefined);
    }
  };
}
