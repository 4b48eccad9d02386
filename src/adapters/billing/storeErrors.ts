const CONNECTION_ERROR_CODES = [
  'connection-closed',
  'init-connection',
  'network-error',
  'not-prepared',
  'service-disconnected',
  'service-error',
  'service-timeout',
];

/** Returns the `ErrorCode` of an expo-iap error, or an empty string for any other error. */
export function getErrorCode(error: unknown): string {
  return (error as { code?: string }).code ?? '';
}

export function isConnectionError(error: unknown): boolean {
  return CONNECTION_ERROR_CODES.includes(getErrorCode(error));
}
