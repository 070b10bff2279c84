import type { APIRequestContext } from '@playwright/test';
import type testLogins from '../../dev/test-logins.json';
import { SIMULATOR_URL } from './settings';

export type SimulatedService = keyof typeof testLogins;

/** The fields of these three types are described in server/dev/simulators/control.py. */
export type SimulatorSettings = {
  latencySeconds?: number;
  isQuotaFull?: boolean;
  processingSeconds?: number;
  importsExifLocation?: boolean;
  hasShortPages?: boolean;
};

export type SimulatorFault = {
  kind: 'status' | 'rate_limit' | 'malformed' | 'drop' | 'delay' | 'api_error';
  operation?: string;
  count?: number | null;
  afterEffect?: boolean;
  status?: number;
  code?: number;
  retryAfterSeconds?: number;
  delaySeconds?: number;
};

export type SimulatorUpload = {
  id: string;
  loginId: string;
  fileName: string;
  sha256: string;
  byteCount: number;
  metadata: Record<string, unknown>;
};

export type SimulatorControls = ReturnType<typeof createSimulatorControls>;

export function createSimulatorControls(request: APIRequestContext, service: SimulatedService) {
  const send = (method: string, route: string, data?: object) =>
    request.fetch(`${SIMULATOR_URL}/_control/${service}/${route}`, {
      method,
      data,
      failOnStatusCode: true,
    });

  return {
    updateSettings: (settings: SimulatorSettings) => send('PATCH', 'settings', settings),
    addFault: (fault: SimulatorFault) => send('POST', 'faults', fault),
    clearFaults: () => send('DELETE', 'faults'),
    getCallCounts: async (): Promise<Record<string, number>> => (await send('GET', 'calls')).json(),
    clearCallCounts: () => send('DELETE', 'calls'),
    revokeTokens: (loginId: string) => send('POST', 'revoke', { loginId }),
    expireTokens: (loginId: string) => send('POST', 'expire', { loginId }),
    listUploads: async (): Promise<SimulatorUpload[]> => (await send('GET', 'uploads')).json(),
    downloadUpload: async (uploadId: string) => (await send('GET', `uploads/${uploadId}`)).body(),
    reset: () => send('POST', 'reset'),
  };
}
